import { Fragment } from 'react';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeading } from '../common/SectionHeading';
import { FactList } from './FactList';
import { PageIntro } from './PageIntro';

/** An introduction, then `sections`, each `{title, facts}`, then `children`. */
export const FactPage = ({ intro, sections, children }) => (
  <ScrollContent>
    <PageIntro {...intro} />
    {sections.map(({ title, facts }) => (
      <Fragment key={title}>
        <SectionHeading title={title} />
        <FactList facts={facts} />
      </Fragment>
    ))}
    {children}
  </ScrollContent>
);
