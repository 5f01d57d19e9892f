import { createAction } from '@reduxjs/toolkit';
import * as visitService from '../../services/visit/visitService';
import { logError } from '../../utils/errors';
import { visitDeleted, visitSaved, visitUpdated } from '../events';
import { refreshRecords } from '../refreshRecords';
import { toastShown } from '../toastSlice';

const undoRequested = createAction('visit/undoRequested');

/** `request` is `{draft, fields, savedAt?}`. */
export const saveVisit = request => async (dispatch, _, platform) => {
  const result = await visitService.saveVisit(platform, request);
  await dispatch(refreshRecords());
  dispatch(visitSaved({ ...result, source: request.draft.source }));
  return result;
};

/** `request` is `{visitId, fields}`. */
export const updateVisit = request => async (dispatch, _, platform) => {
  const result = await visitService.updateVisit(platform, request);
  await dispatch(refreshRecords());
  dispatch(visitUpdated(result));
  return result;
};

const createUndoButton = visit => ({
  title: 'Undo',
  action: undoRequested(visit),
});

/** Deletes the visit and offers Undo in a toast. */
export const deleteVisit = visitId => async (dispatch, _, platform) => {
  const visit = await visitService.deleteVisit(platform, visitId);
  dispatch(visitDeleted(visit));
  dispatch(
    toastShown({ message: 'Visit deleted', button: createUndoButton(visit) }),
  );
  await dispatch(refreshRecords());
};

export const registerVisitListeners = startListening => {
  startListening({
    actionCreator: undoRequested,
    effect: async ({ payload }, { dispatch, extra: platform }) => {
      try {
        await visitService.restoreVisit(platform, payload);
        await dispatch(refreshRecords());
      } catch (error) {
        logError('Restoring a deleted visit', error);
        dispatch(
          toastShown({
            tone: 'error',
            message: 'The visit couldn’t be put back. Try again.',
            button: createUndoButton(payload),
          }),
        );
      }
    },
  });
};
