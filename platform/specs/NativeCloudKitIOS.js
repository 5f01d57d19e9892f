// @flow
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** `changeTag` is the server's version, or null for a record that is new. */
type CloudRecord = { name: string, payload: string, changeTag: ?string };

type ChangePage = {
  records: Array<CloudRecord>,
  changeToken: string,
  hasMore: boolean,
};

/**
 * One custom zone in the private database. A call rejects with 'account_changed'
 * unless `accountId` is signed in. The other codes are 'signed_out', 'restricted',
 * 'offline', 'unavailable', 'quota_exceeded', 'zone_not_found', 'encryption_reset',
 * 'token_expired' and 'failed'. `userInfo.CKRetryAfter` is a delay in seconds.
 */
export interface Spec extends TurboModule {
  getAccountId(): Promise<string>;
  /** Keeps an existing zone and its records. */
  createZone(accountId: string): Promise<void>;
  deleteZone(accountId: string): Promise<void>;
  fetchChanges(accountId: string, changeToken: ?string): Promise<ChangePage>;
  /** Omits the names that have no record. */
  fetchRecords(
    accountId: string,
    names: Array<string>,
  ): Promise<Array<CloudRecord>>;
  /** Resolves with the names that were not saved because their `changeTag` is stale. */
  saveRecords(
    accountId: string,
    records: Array<CloudRecord>,
  ): Promise<Array<string>>;
}

export const NativeCloudKitIOS: ?Spec =
  TurboModuleRegistry.get<Spec>('NativeCloudKitIOS');
