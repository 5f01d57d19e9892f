import { createIdentityApi } from '../../repositories/api/createIdentityApi';
import { defineRecord } from '../../repositories/keyValueRecord';
import { createIdentity } from '../../repositories/social/identityRepository';
import { toLocalDate } from '../../utils/dates';
import { createId } from '../../utils/ids';

const NOTE_TEXTS = [
  'Hello from the next stall',
  'Water break. That’s an order.',
  'Nice streak!',
  'Borrowed your rubber duck. It says hello and that it will be home by Friday.',
  'You’ve got this',
  'Love what you’ve done with the place',
];

const POLL_INTERVAL_MS = 200;

const identityRecord = defineRecord('dev.demoFriend', null);

/**
 * A second account on the local server. It obeys the server's daily caps.
 * `getUserProfile()` returns the app's own profile, or null before it has one.
 */
export const createDemoFriend = ({
  http,
  keyValueStore,
  push,
  getUserProfile,
}) => {
  const signIn = async () => {
    const identity = identityRecord.read(keyValueStore) ?? createIdentity();
    identityRecord.write(keyValueStore, identity);
    const api = await createIdentityApi(http, identity);
    return { api, profile: await api.updateProfile('Demo friend') };
  };

  /** Befriends the user, awaits `sendItem(api, delivery)`, then notifies the app. */
  const deliverEvent = async (type, sendItem) => {
    const user = getUserProfile();
    if (!user) {
      throw new Error('The app has no profile yet. Finish onboarding online.');
    }
    const { api } = await signIn();
    await api.addFriend(user.inviteCode);
    const id = createId();
    const localDate = toLocalDate(Date.now(), 0);
    await sendItem?.(api, { id, toId: user.anonymousId, localDate });
    push.emitEvent({ type, id });
  };

  const sendNote = text =>
    deliverEvent('note', async (api, delivery) => {
      const { length } = await api.listNotes(delivery.toId);
      await api.sendNote({
        ...delivery,
        text: text ?? NOTE_TEXTS[length % NOTE_TEXTS.length],
      });
    });

  const sendRolls = (amount = 5) =>
    deliverEvent('gift', (api, delivery) =>
      api.sendGift({ ...delivery, amount }),
    );

  /** Waits until the app has a profile, then sends two notes and a gift. */
  const greetUser = async () => {
    while (!getUserProfile()) {
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    await sendNote();
    await sendNote();
    await sendRolls();
  };

  return {
    getInviteCode: async () => (await signIn()).profile.inviteCode,
    addUser: () => deliverEvent('note'),
    sendNote,
    sendRolls,
    greetUser,
  };
};
