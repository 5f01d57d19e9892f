import { Platform, StyleSheet, View } from 'react-native';
import {
  FREE_NOTES_PER_DAY,
  MEMBER_NOTES_PER_DAY,
} from '../../constants/social';
import { colors, radii, spacing } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { RowText } from '../common/RowText';

const BENEFITS = [
  {
    icon: 'chart-box',
    title: 'Full insights',
    description: 'Time of day, shape, colour and duration',
  },
  {
    icon: 'file-document',
    title: 'Monthly and yearly reports',
    description: 'Cards to share and a PDF for your doctor',
  },
  {
    icon: 'crown',
    title: 'The members’ collection',
    description: 'More to buy with the rolls you earn',
  },
  {
    icon: 'note-text',
    title: 'Twice the notes',
    description: `${MEMBER_NOTES_PER_DAY} a day for your friends, not ${FREE_NOTES_PER_DAY}`,
  },
];

const IOS_STYLE_BENEFIT = {
  icon: 'palette',
  title: 'App icons and timer skins',
  description: 'For your Home Screen and Dynamic Island',
};

const ANDROID_STYLE_BENEFIT = {
  icon: 'palette',
  title: 'App icons',
  description: 'More companions for your home screen',
};

const listBenefits = () => [
  ...BENEFITS,
  Platform.OS === 'android' ? ANDROID_STYLE_BENEFIT : IOS_STYLE_BENEFIT,
];

export const BenefitList = () => (
  <Card style={styles.card}>
    {listBenefits().map(({ icon, title, description }) => (
      <View key={title} accessible style={styles.row}>
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="link" />
        </View>
        <RowText title={title} description={description} />
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: {
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.primarySurface,
  },
});
