import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import {
  draftOpened,
  selectOpenDraft,
  selectUnsavedDrafts,
} from '../../store/visit/sessionSlice';
import { colors, spacing } from '../../theme';
import { toLocalDate } from '../../utils/dates';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

export const UnsavedVisitNotices = () => {
  const dispatch = useDispatch();
  const { formatDay, formatStartTime } = useFormatters();
  const openDraft = useSelector(selectOpenDraft);
  const drafts = useSelector(selectUnsavedDrafts);

  const describeStart = draft =>
    `${formatDay(
      toLocalDate(draft.startedAt, draft.utcOffsetMinutes),
    )} at ${formatStartTime(draft)}`;

  return drafts
    .filter(draft => draft.id !== openDraft?.id)
    .map(draft => (
      <Card key={draft.id} style={styles.card}>
        <LinkRow
          icon="clipboard-edit-outline"
          title="Visit waiting to be logged"
          description={describeStart(draft)}
          onPress={() => dispatch(draftOpened(draft))}
        />
      </Card>
    ));
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, backgroundColor: colors.primarySurface },
});
