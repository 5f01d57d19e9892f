import { usePlatform } from '../../../context/PlatformContext';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { AppText } from '../../common/AppText';

export const PostingRules = () => {
  const { termsUrl } = usePlatform().config;
  const { openUrl } = useExternalLinks();

  return (
    <AppText variant="caption" color="textMuted" align="center">
      By posting, you agree not to send anything abusive or explicit
      {termsUrl && (
        <>
          , and to the{' '}
          <AppText
            variant="captionBold"
            color="link"
            role="link"
            onPress={() => openUrl(termsUrl)}
          >
            terms of use
          </AppText>
        </>
      )}
      .
    </AppText>
  );
};
