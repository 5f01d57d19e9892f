import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Deferred } from '../common/Deferred';
import { ItemCard } from './ItemCard';

/** Two rows, which fill the tallest phone. */
const INITIAL_ITEM_COUNT = 4;

export const ItemGrid = ({ items, selectedId, onSelect }) => {
  const renderCell = item => (
    <View key={item.id} style={styles.cell}>
      <ItemCard
        item={item}
        isSelected={item.id === selectedId}
        onPress={() => onSelect(item.id)}
      />
    </View>
  );

  return (
    <View role="radiogroup" aria-label="Items" style={styles.grid}>
      {items.slice(0, INITIAL_ITEM_COUNT).map(renderCell)}
      <Deferred key={items[0].type}>
        {items.slice(INITIAL_ITEM_COUNT).map(renderCell)}
      </Deferred>
    </View>
  );
};

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexDirection: 'row', width: '50%', padding: CELL_PADDING },
});
