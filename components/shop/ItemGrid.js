import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ItemCard } from './ItemCard';

/** Two rows, which fill the tallest phone. */
const INITIAL_ITEM_COUNT = 4;

/** The cards below the fold mount after the grid becomes active, in an interruptible render. */
export const ItemGrid = ({ items, isActive, selectedId, onSelect }) => {
  const isComplete = useDeferredValue(isActive, false);
  const mountedItems = isComplete ? items : items.slice(0, INITIAL_ITEM_COUNT);

  return (
    <View role="radiogroup" aria-label="Items" style={styles.grid}>
      {mountedItems.map(item => (
        <ItemCard
          key={item.id}
          {...item}
          isSelected={item.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
});
