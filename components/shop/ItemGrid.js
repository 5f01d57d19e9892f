import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ItemCard } from './ItemCard';

export const ItemGrid = ({ items, selectedId, onSelect }) => (
  <View role="radiogroup" aria-label="Items" style={styles.grid}>
    {items.map(item => (
      <View key={item.id} style={styles.cell}>
        <ItemCard
          item={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      </View>
    ))}
  </View>
);

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexDirection: 'row', width: '50%', padding: CELL_PADDING },
});
