import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BRISTOL_GROUPS, getBristolType } from '../../constants/bristol';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';
import { TextButton } from '../common/TextButton';
import { BristolGuide } from '../visit/BristolGuide';
import { BristolTile } from '../visit/BristolTile';

export const StoolCard = ({ type }) => {
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const { name, description, group } = getBristolType(type);
  return (
    <Card>
      <SectionHeading title="Stool">
        <TextButton
          title="Guide"
          label="Open the Bristol guide"
          onPress={() => setIsGuideOpen(true)}
        />
      </SectionHeading>
      <View style={styles.row}>
        <BristolTile type={type} size={76} />
        <View style={styles.text}>
          <AppText variant="label">{`Type ${type} · ${name}`}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description} {BRISTOL_GROUPS[group].meaning}
          </AppText>
        </View>
      </View>
      {isGuideOpen && <BristolGuide onClose={() => setIsGuideOpen(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
