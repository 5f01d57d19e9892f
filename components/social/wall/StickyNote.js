import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../context/PlatformContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { colors, radii, spacing } from '../../../theme';
import { getLocalDate } from '../../../utils/dates';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { PAPERS, selectById } from '../socialPalette';
import { StickyPaper } from './StickyPaper';

const TILTS_DEGREES = [-3, 2, -1.5, 3, 1, -2.5, 2.5];
const MAX_LARGE_TEXT_LENGTH = 24;

/** With `onPress`, the note is a button that opens its options. */
export const StickyNote = ({ note, onPress, style }) => {
  const { locale } = usePlatform();
  const { formatDay } = useFormatters();
  const { id, text, authorName, sentAt, isNew, isPending } = note;
  const status = isPending
    ? 'Waiting to send'
    : formatDay(getLocalDate(locale, sentAt));
  const label = `${isNew ? 'New note' : 'Note'} from ${authorName}: ${text}`;

  const paper = (
    <StickyPaper
      paper={selectById(PAPERS, id)}
      tiltDegrees={selectById(TILTS_DEGREES, id)}
      style={isPending && styles.pendingPaper}
    >
      <AppText
        variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'control' : 'heading'}
        color="outline"
        style={styles.text}
      >
        {text}
      </AppText>
      <View>
        <AppText variant="captionBold" color="outline">
          {authorName}
        </AppText>
        <View style={styles.statusRow}>
          <AppText variant="micro" color="outline" style={styles.status}>
            {status}
          </AppText>
          {onPress && <Icon name="dots-horizontal" size={16} color="outline" />}
        </View>
      </View>
      {isNew && (
        <View style={styles.newTag}>
          <AppText variant="micro" maxFontSizeMultiplier={1.2}>
            New
          </AppText>
        </View>
      )}
    </StickyPaper>
  );

  return onPress ? (
    <Touchable
      label={label}
      accessibilityHint={`${status}. Opens remove, report and block.`}
      onPress={onPress}
      style={style}
    >
      {paper}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {paper}
    </View>
  );
};

const styles = StyleSheet.create({
  pendingPaper: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  text: { flexGrow: 1 },
  statusRow: { flexDirection: 'row', paddingRight: spacing.md },
  status: { flex: 1 },
  newTag: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
});
