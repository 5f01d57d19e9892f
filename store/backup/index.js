import { deleteExpiredFiles } from '../../services/files/temporaryFiles';
import { appLaunched } from '../events';

export const backupFeature = {
  registerListeners: startListening =>
    startListening({
      actionCreator: appLaunched,
      effect: (_, { extra: platform }) => deleteExpiredFiles(platform),
    }),
  prepareReset:
    () =>
    (dispatch, getState, { files }) =>
      files.deleteTemporaryFiles(),
};
