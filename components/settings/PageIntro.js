import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { SpotIllustration } from '../art/SpotIllustration';
import { AppText } from '../common/AppText';

/**
 * The opening of a page of text. `illustration` names a SpotIllustration, whose
 * size is `artHeightFraction` of the window's height.
 */
export const PageIntro = ({
  illustration,
  title,
  message,
  artHeightFraction = 0.21,
}) => {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.intro}>
      {illustration && (
        <SpotIllustration
          name={illustration}
          size={Math.round(height * artHeightFraction)}
        />
      )}
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
