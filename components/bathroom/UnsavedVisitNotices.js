import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import {
  draftOpened,
  selectOpenDraft,
  selectUnsavedDrafts,
} from '../../store/visit/sessionSlice';
import { colors, spacing } from '../../theme';
import { toLocalDate } from '../../utils/dates';
import { formatCount, formatDuration } from '../../utils/format';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

const ICON = 'clipboard-edit-outline';

/** One card for all unsaved visits. Several collapse into a row that lists them. */
export const UnsavedVisitNotices = () => {
  const dispatch = useDispatch();
  const { formatDay, formatStartTime } = useFormatters();
  const openDraft = useSelector(selectOpenDraft);
  const drafts = useSelector(selectUnsavedDrafts)
    .filter(draft => draft.id !== openDraft?.id)
    .sort((first, second) => second.startedAt - first.startedAt);
  const [isExpanded, setIsExpanded] = useState(false);

  const describeStart = draft =>
    `${formatDay(
      toLocalDate(draft.startedAt, draft.utcOffsetMinutes),
    )} at ${formatStartTime(draft)}`;

  const openVisit = draft => {
    setIsExpanded(false);
    dispatch(draftOpened(draft));
  };

  if (drafts.length === 0) {
    return null;
  }
  const title = `${formatCount(drafts.length, 'visit')} to log`;
  const [latestDraft] = drafts;
  if (drafts.length === 1) {
    return (
      <Card style={styles.card}>
        <LinkRow
          icon={ICON}
          title={title}
          description={describeStart(latestDraft)}
          onPress={() => openVisit(latestDraft)}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <LinkRow
        icon={ICON}
        title={title}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        drafts.map(draft => (
          <View key={draft.id} style={styles.draft}>
            <LinkRow
              title={describeStart(draft)}
              value={draft.durationSec > 0 && formatDuration(draft.durationSec)}
              onPress={() => openVisit(draft)}
            />
          </View>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primarySurface,
  },
  draft: { borderTopWidth: 1, borderTopColor: colors.primary },
});
