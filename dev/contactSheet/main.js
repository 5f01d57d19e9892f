import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { POSES } from '../../components/art/companions/poses';
import { DECORATION_DESIGNS } from '../../components/art/decorations/designs';
import { ROOM_DESIGNS } from '../../components/art/rooms/designs';
import { RoomScene } from '../../components/art/rooms/RoomScene';
import { COMPANIONS } from '../../constants/companions';
import { colors, spacing } from '../../theme';

const MOODS = Object.keys(POSES);
const DECORATION_IDS = Object.keys(DECORATION_DESIGNS);

/** One row per room and one column per companion. Odd columns are decorated. */
const ContactSheet = () => (
  <View testID="contact-sheet" style={styles.sheet}>
    {Object.keys(ROOM_DESIGNS).map((roomId, rowIndex) => (
      <View key={roomId} style={styles.row}>
        {Object.keys(COMPANIONS).map((companionId, columnIndex) => (
          <RoomScene
            key={companionId}
            roomId={roomId}
            companionId={companionId}
            mood={MOODS[(rowIndex + columnIndex) % MOODS.length]}
            decorationIds={columnIndex % 2 === 1 ? DECORATION_IDS : []}
            style={styles.scene}
          />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  sheet: {
    width: 'fit-content',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  scene: { width: 260, height: 250 },
});

createRoot(document.getElementById('root')).render(<ContactSheet />);
