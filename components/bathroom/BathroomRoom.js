import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useCompanionState } from '../../hooks/bathroom/useCompanionState';
import { useTimeOfDay } from '../../hooks/bathroom/useTimeOfDay';
import { useEquippedItems } from '../../hooks/shop/useEquippedItems';
import { useDeferredFocus } from '../../hooks/useDeferredFocus';
import { selectIsDraftOpen } from '../../store/visit/sessionSlice';
import { RoomScene } from '../art/rooms/RoomScene';
import { WallBoard } from '../social/WallBoard';

const WALL = <WallBoard />;

export const BathroomRoom = () => {
  const isFocused = useDeferredFocus();
  const timeOfDay = useTimeOfDay();
  // Redrawing the room never delays the Shop, the timer or the Log Visit sheet.
  const equippedItems = useDeferredValue(useEquippedItems());
  const isCovered = useDeferredValue(useSelector(selectIsDraftOpen));
  const companion = useCompanionState();
  const mood = useDeferredValue(companion.mood);
  const speech = useDeferredValue(companion.speech);

  return (
    <RoomScene
      {...equippedItems}
      timeOfDay={timeOfDay}
      mood={mood}
      speech={speech}
      wall={WALL}
      isAnimated={isFocused && !isCovered}
      onCompanionPress={companion.handlePress}
      style={styles.scene}
    />
  );
};

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 160 },
});
