import { PixelRatio, StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { shareCardImage } from '../../services/reports/reportSharing';
import { radii } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { CARD_PIXEL_SIZE, CARD_SIZE } from './card/cardStyle';
import { ReportCard } from './card/ReportCard';

export const CardSection = ({ summary, captureElement }) => {
  const platform = usePlatform();
  const [width, measureWidth] = useLayoutWidth(useContentWidth());

  const sharing = useAsyncAction(async () => {
    // A second card is drawn at the image's own resolution, so it is never upscaled.
    const { base64 } = await captureElement(
      <ReportCard
        summary={summary}
        width={CARD_PIXEL_SIZE.width / PixelRatio.get()}
      />,
      { format: 'png', pixelSize: CARD_PIXEL_SIZE },
    );
    await shareCardImage(platform, { period: summary.period, base64 });
  }, 'The card couldn’t be shared. Try again.');

  return (
    <>
      <View onLayout={measureWidth} style={styles.preview}>
        <ReportCard summary={summary} width={width} />
      </View>
      <Button
        title="Share card"
        icon="share-variant"
        isBusy={sharing.isBusy}
        onPress={sharing.run}
      />
      <FieldError message={sharing.error} />
      <AppText variant="caption" color="textMuted" align="center">
        A card never shows your notes or symptoms.
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  preview: {
    aspectRatio: CARD_SIZE.width / CARD_SIZE.height,
    borderRadius: radii.scene,
    overflow: 'hidden',
  },
});
