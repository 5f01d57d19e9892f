import { createIdentityApi } from '../../repositories/api/createIdentityApi';
import {
  listRetiredIdentities,
  removeRetiredIdentity,
} from '../../repositories/social/identityRepository';

/** Deletes from the server each profile that "Delete all data" left behind. */
export const deleteRetiredProfiles = async ({ http, secureStore }) => {
  for (const identity of await listRetiredIdentities(secureStore)) {
    try {
      await (await createIdentityApi(http, identity)).deleteProfile();
    } catch (error) {
      // The server holds no profile that this secret could ever delete.
      if (error.code !== 'invalid_credentials') {
        throw error;
      }
    }
    await removeRetiredIdentity(secureStore, identity.anonymousId);
  }
};
