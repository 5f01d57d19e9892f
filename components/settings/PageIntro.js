import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { SpotIllustration } from '../art/SpotIllustration';
import { AppText } from '../common/AppText';

const ART_HEIGHT_FRACTION = 0.21;

/** The opening of a page of text. `illustration` names a SpotIllustration. */
export const PageIntro = ({ illustration, title, message }) => {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.intro}>
      {illustration && (
        <SpotIllustration
          name={illustration}
          size={Math.round(height * ART_HEIGHT_FRACTION)}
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
