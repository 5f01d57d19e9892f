import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { UrineReadingCard } from '../urine/UrineReadingCard';
import { BloodAdvisory } from '../visit/BloodAdvisory';
import { StoolCard } from './StoolCard';
import { VisitFacts } from './VisitFacts';

export const VisitDetails = ({ visit }) => (
  <>
    <VisitFacts visit={visit} />
    {visit.bloodSeen && <BloodAdvisory />}
    {visit.bristol && <StoolCard type={visit.bristol} />}
    {visit.urineColour && <UrineReadingCard visit={visit} />}
    {visit.note ? (
      <Card>
        <SectionHeading title="Note" />
        <AppText color="textSecondary" selectable>
          {visit.note}
        </AppText>
      </Card>
    ) : null}
  </>
);
