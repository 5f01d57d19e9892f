import { useExternalLinks } from '../../hooks/useExternalLinks';
import { LinkRow } from '../common/LinkRow';

/** A row that opens `url` in another app. */
export const ExternalLinkRow = ({ url, failureMessage, ...rowProps }) => {
  const { openUrl } = useExternalLinks();
  return (
    <LinkRow
      role="link"
      trailingIcon="open-in-new"
      onPress={() => openUrl(url, failureMessage)}
      {...rowProps}
    />
  );
};
