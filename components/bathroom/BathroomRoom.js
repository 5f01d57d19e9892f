import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCompanionState } from '../../hooks/bathroom/useCompanionState';
import { useTimeOfDay } from '../../hooks/bathroom/useTimeOfDay';
import { useEquippedItems } from '../../hooks/shop/useEquippedItems';
import { RoomScene } from '../art/rooms/RoomScene';
import { WallBoard } from '../social/WallBoard';

export const BathroomRoom = () => {
  const isFocused = useIsFocused();
  const equippedItems = useEquippedItems();
  const timeOfDay = useTimeOfDay();
  const { mood, speech, handlePress } = useCompanionState();

  return (
    <RoomScene
      {...equippedItems}
      timeOfDay={timeOfDay}
      mood={mood}
      speech={speech}
      wall={<WallBoard />}
      isAnimated={isFocused}
      onCompanionPress={handlePress}
      style={styles.scene}
    />
  );
};

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 160 },
});
