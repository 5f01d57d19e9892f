import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { PreloadedPages } from '../components/common/PreloadedPages';
import { ScrollContent } from '../components/common/ScrollContent';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TabScreen } from '../components/layout/TabScreen';
import { ItemGrid } from '../components/shop/ItemGrid';
import { ItemPreview } from '../components/shop/ItemPreview';
import { MAX_AWARDS_PER_DAY, ROLLS_PER_VISIT } from '../constants/rolls';
import { useShop } from '../hooks/shop/useShop';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { spacing } from '../theme';

const TYPE_OPTIONS = [
  { value: 'companion', label: 'Companions' },
  { value: 'room', label: 'Rooms' },
  { value: 'decoration', label: 'Decorations' },
];
const ITEM_TYPES = TYPE_OPTIONS.map(option => option.value);

export const ShopScreen = () => {
  const shop = useShop();
  const scrollRef = useRef(null);
  const isCompact = useIsCompactLayout();
  const isMotionReduced = useReducedMotion();

  const { selectItem } = shop;
  const handleSelect = useCallback(
    itemId => {
      selectItem(itemId);
      if (isCompact) {
        scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
      }
    },
    [isCompact, isMotionReduced, selectItem],
  );

  const preview = (
    <ItemPreview
      item={shop.selectedItem}
      previewedItems={shop.previewedItems}
      action={shop.action}
      error={shop.error}
      isJustBought={shop.isJustBought}
      onAction={shop.runAction}
    />
  );

  return (
    <TabScreen
      title="Shop"
      subtitle={`${shop.ownedCount} of ${shop.items.length} collected`}
    >
      {!isCompact && <View style={styles.pinnedPreview}>{preview}</View>}
      <ScrollContent
        ref={scrollRef}
        contentStyle={!isCompact && styles.contentBelowPreview}
      >
        {isCompact && preview}
        <SegmentedControl
          isSizedToLabels
          label="Kind of item"
          options={TYPE_OPTIONS}
          value={shop.type}
          onChange={shop.selectType}
        />
        <PreloadedPages
          activeKey={shop.type}
          pageKeys={ITEM_TYPES}
          renderPage={type => (
            <ItemGrid
              items={shop.items.filter(item => item.type === type)}
              isActive={type === shop.type}
              selectedId={shop.selectedItem.id}
              onSelect={handleSelect}
            />
          )}
        />
        <AppText variant="caption" color="textMuted" align="center">
          {`Each visit you log earns ${ROLLS_PER_VISIT} rolls, for up to ${MAX_AWARDS_PER_DAY} visits a day.`}
        </AppText>
      </ScrollContent>
    </TabScreen>
  );
};

const styles = StyleSheet.create({
  pinnedPreview: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  contentBelowPreview: { paddingTop: 0 },
});
