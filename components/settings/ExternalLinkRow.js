import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FieldError } from '../common/FieldError';
import { LinkRow } from '../common/LinkRow';

/** A row that opens `url` in another app. */
export const ExternalLinkRow = ({
  url,
  failureMessage = `That page didn’t open. Try ${url} in a browser.`,
  ...rowProps
}) => {
  const { linking } = usePlatform();
  const { run, error } = useAsyncAction(
    () => linking.openUrl(url),
    failureMessage,
  );

  return (
    <>
      <LinkRow
        role="link"
        trailingIcon="open-in-new"
        onPress={run}
        {...rowProps}
      />
      <FieldError message={error} />
    </>
  );
};
