import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { createDraftFields, isBackfill } from '../../services/visit/visitDraft';
import { draftClosed, draftPostponed } from '../../store/visit/sessionSlice';
import { discardDraft } from '../../store/visit/sessionThunks';
import { saveVisit } from '../../store/visit/visitThunks';
import { selectNextAward } from '../../store/walletSlice';
import { useVisitForm } from './useVisitForm';

/** The state of the Log Visit sheet for one draft. */
export const useLogVisit = ({ draft, defaultKind, closeSheet }) => {
  const dispatch = useDispatch();
  const form = useVisitForm(
    draft.fields ?? createDraftFields(draft, defaultKind),
    draft.startedAt,
  );
  const { isDirty } = form.formState;
  const nextAward = useSelector(selectNextAward);
  const [startedAt, utcOffsetMinutes] = useWatch({
    control: form.control,
    name: ['startedAt', 'utcOffsetMinutes'],
  });
  const isBackfilled = isBackfill(draft, { startedAt, utcOffsetMinutes });
  const isResolvedRef = useRef(false);

  const resolveDraft = async thunk => {
    if (!isResolvedRef.current) {
      await dispatch(thunk);
      isResolvedRef.current = true;
      closeSheet();
    }
  };

  const handleClose = () => {
    const hasContent = draft.source === 'timer' || draft.fields || isDirty;
    dispatch(
      hasContent && !isResolvedRef.current
        ? draftPostponed({ ...draft, fields: form.getValues() })
        : draftClosed(),
    );
  };

  return {
    form,
    isBackfilled,
    award: isBackfilled ? 0 : nextAward,
    save: fields => resolveDraft(saveVisit({ draft, fields })),
    discard: () => resolveDraft(discardDraft(draft.id)),
    handleClose,
  };
};
