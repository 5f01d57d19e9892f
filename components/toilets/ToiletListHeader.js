import { StyleSheet, View } from 'react-native';
import { OSM_COPYRIGHT_URL } from '../../constants/toilets';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { TOILET_FILTERS } from '../../services/toilets/toiletList';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Touchable } from '../common/Touchable';

/** The filters and the data credit. */
export const ToiletListHeader = ({ filterNames, onToggleFilter }) => {
  const { openUrl } = useExternalLinks();

  return (
    <View style={styles.row}>
      {Object.entries(TOILET_FILTERS).map(([name, { title }]) => (
        <Chip
          key={name}
          role="checkbox"
          title={title}
          label={`${title} only`}
          isSelected={filterNames.includes(name)}
          onPress={() => onToggleFilter(name)}
        />
      ))}
      <Touchable
        role="link"
        label="© OpenStreetMap contributors"
        onPress={() => openUrl(OSM_COPYRIGHT_URL)}
        style={styles.credit}
      >
        <AppText variant="micro" color="textMuted" align="right">
          © OpenStreetMap contributors
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  credit: { flexGrow: 1, flexBasis: 100, justifyContent: 'center' },
});
