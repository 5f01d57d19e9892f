import { PENDING_DELETION_PREFIX } from '../../constants/secureStore';
import { createId } from '../../utils/ids';
import { runExclusively } from '../../utils/runExclusively';

const IDENTITY_ITEM = 'social.identity';
const TOKEN_ITEM = 'social.token';
const RETIRED_IDENTITIES_ITEM = `${PENDING_DELETION_PREFIX}socialIdentities`;
const SECRET_BYTE_COUNT = 32;

// The keychain has no transactions, so each read-modify-write runs exclusively.

const readJson = async (secureStore, name) =>
  JSON.parse(await secureStore.getItem(name));

const createSecret = () =>
  Array.from(
    globalThis.crypto.getRandomValues(new Uint8Array(SECRET_BYTE_COUNT)),
    byte => byte.toString(16).padStart(2, '0'),
  ).join('');

export const createIdentity = () => ({
  anonymousId: createId(),
  secret: createSecret(),
});

/** Creates the identity only when the keychain has none. A failed read rejects. */
export const loadIdentity = secureStore =>
  runExclusively(secureStore, async () => {
    const storedIdentity = await readJson(secureStore, IDENTITY_ITEM);
    if (storedIdentity) {
      return storedIdentity;
    }
    const identity = createIdentity();
    await secureStore.setItem(IDENTITY_ITEM, JSON.stringify(identity));
    return identity;
  });

export const readToken = secureStore => secureStore.getItem(TOKEN_ITEM);

export const writeToken = (secureStore, token) =>
  secureStore.setItem(TOKEN_ITEM, token);

/** Returns the identities whose profiles still have to be deleted. */
export const listRetiredIdentities = async secureStore =>
  (await readJson(secureStore, RETIRED_IDENTITIES_ITEM)) ?? [];

const writeRetiredIdentities = (secureStore, identities) =>
  identities.length > 0
    ? secureStore.setItem(RETIRED_IDENTITIES_ITEM, JSON.stringify(identities))
    : secureStore.removeItem(RETIRED_IDENTITIES_ITEM);

/** Moves the identity, if there is one, to an item that survives a wipe. */
export const retireIdentity = secureStore =>
  runExclusively(secureStore, async () => {
    const identity = await readJson(secureStore, IDENTITY_ITEM);
    if (identity) {
      const identities = await listRetiredIdentities(secureStore);
      await writeRetiredIdentities(secureStore, [...identities, identity]);
    }
    await secureStore.removeItem(TOKEN_ITEM);
    await secureStore.removeItem(IDENTITY_ITEM);
  });

export const removeRetiredIdentity = (secureStore, anonymousId) =>
  runExclusively(secureStore, async () => {
    const identities = await listRetiredIdentities(secureStore);
    await writeRetiredIdentities(
      secureStore,
      identities.filter(identity => identity.anonymousId !== anonymousId),
    );
  });
