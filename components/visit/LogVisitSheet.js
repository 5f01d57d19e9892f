import { memo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { MAX_AWARDS_PER_DAY } from '../../constants/rolls';
import { useFormDefaults } from '../../hooks/visit/useFormDefaults';
import { useLogVisit } from '../../hooks/visit/useLogVisit';
import { selectOpenDraft } from '../../store/visit/sessionSlice';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Notice } from '../common/Notice';
import { DiscardButton } from './DiscardButton';
import { VisitForm } from './form/VisitForm';
import { LogVisitHeader } from './LogVisitHeader';

const NoAwardHint = ({ isBackfilled }) => (
  <AppText variant="caption" color="textMuted" align="center">
    {isBackfilled
      ? 'Visits from an earlier day don’t earn rolls.'
      : `Your first ${MAX_AWARDS_PER_DAY} visits each day earn rolls.`}
  </AppText>
);

const DraftSheet = memo(({ draft, defaults }) => {
  const sheetRef = useRef(null);
  const closeSheet = () => sheetRef.current?.close();
  const { form, award, isBackfilled, save, discard, handleClose } = useLogVisit(
    {
      draft,
      defaultKind: defaults.kind,
      closeSheet,
    },
  );
  const [isTimingOpen, setIsTimingOpen] = useState(draft.needsReview);

  return (
    <BottomSheet ref={sheetRef} label="Log visit" onClose={handleClose}>
      <LogVisitHeader
        control={form.control}
        isTimingVisible={isTimingOpen}
        onToggleTiming={() => setIsTimingOpen(!isTimingOpen)}
        onClose={closeSheet}
      />
      <VisitForm
        form={form}
        visitId={draft.id}
        scrollingApps={defaults.scrollingApps}
        isTimingVisible={isTimingOpen}
        saveTitle={award > 0 ? `Save · +${award} rolls` : 'Save'}
        onSave={save}
        onTimingError={() => setIsTimingOpen(true)}
        header={
          draft.needsReview && (
            <Notice
              tone="warning"
              title="Check the duration"
              message="The timer was left running, so it stopped itself after 3 hours."
            />
          )
        }
        footer={
          <>
            {award === 0 && <NoAwardHint isBackfilled={isBackfilled} />}
            <DiscardButton onDiscard={discard} />
          </>
        }
      />
    </BottomSheet>
  );
});

/** Shows the open draft, over whichever screen is current. */
export const LogVisitSheet = () => {
  const draft = useSelector(selectOpenDraft);
  const defaults = useFormDefaults();
  return (
    draft &&
    defaults && <DraftSheet key={draft.id} draft={draft} defaults={defaults} />
  );
};
