import { Fragment, useState } from 'react';
import { usePlatform } from '../../../context/PlatformContext';
import { Card } from '../../common/Card';
import { FieldError } from '../../common/FieldError';
import { LinkRow } from '../../common/LinkRow';

/** Links to `sources`, elements of `HEALTH_SOURCES`. */
export const SourceList = ({ sources }) => {
  const { linking } = usePlatform();
  const [failedUrl, setFailedUrl] = useState(null);

  const openSource = url => {
    setFailedUrl(null);
    linking.openUrl(url).catch(() => setFailedUrl(url));
  };

  return (
    <Card>
      {sources.map(({ title, publisher, url }) => (
        <Fragment key={url}>
          <LinkRow
            role="link"
            title={title}
            description={publisher}
            trailingIcon="open-in-new"
            onPress={() => openSource(url)}
          />
          {failedUrl === url && (
            <FieldError
              message={`That page didn’t open. Try ${url} in a browser.`}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
};
