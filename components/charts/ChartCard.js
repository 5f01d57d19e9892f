import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, typography } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';

/**
 * A card that states its finding, then shows one chart as `children`. `figure`
 * is a large number before `finding`, and `details` are lines under it. Screen
 * readers get `summary` in place of the chart; omit it for a chart that has
 * controls and labels of its own.
 */
export const ChartCard = ({
  title,
  action,
  figure,
  finding,
  details = [],
  summary,
  footnotes = [],
  isLight = false,
  children,
}) => {
  // A full-size figure would double the height of every wrapped line.
  const figureVariant = useIsLargeText() ? 'heading' : 'figure';
  const textColor = isLight ? 'textOnLight' : 'textPrimary';
  const mutedColor = isLight ? 'textOnLightMuted' : 'textMuted';
  return (
    <Card isLight={isLight}>
      <SectionHeading title={title} color={textColor}>
        {action}
      </SectionHeading>
      <View accessible style={styles.finding}>
        <AppText
          variant="control"
          color={textColor}
          style={figure && { lineHeight: typography[figureVariant].lineHeight }}
        >
          {figure && (
            <AppText variant={figureVariant} color={textColor}>
              {figure}{' '}
            </AppText>
          )}
          {finding}
        </AppText>
        {details.map(detail => (
          <AppText key={detail} variant="caption" color={mutedColor}>
            {detail}
          </AppText>
        ))}
      </View>
      {summary ? (
        <View accessible role="img" aria-label={summary}>
          <View aria-hidden>{children}</View>
        </View>
      ) : (
        children
      )}
      {footnotes.length > 0 && (
        <AppText variant="caption" color={mutedColor}>
          {footnotes.join(' ')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  finding: { gap: spacing.xs / 2 },
});
