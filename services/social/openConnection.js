import { createAuthorizedClient } from '../../repositories/api/createAuthorizedClient';
import { createSocialApi } from '../../repositories/api/createSocialApi';
import { createRetryingTask } from '../../utils/createRetryingTask';
import { isUserError, logError } from '../../utils/errors';
import { collectGifts } from './collectGifts';
import { createOutbox } from './createOutbox';
import { createPresenceReporter } from './createPresenceReporter';
import { createSocialCache } from './createSocialCache';

const createLoggedTask = (taskName, task) =>
  createRetryingTask(() =>
    task().catch(error => {
      if (!isUserError(error)) {
        logError(taskName, error);
      }
      throw error;
    }),
  );

/**
 * Starts everything that talks to the server as this user: the sync, the outbox,
 * presence and push. `handlers` has the callbacks of each part. Nothing is
 * sent or stored after `close()` resolves.
 */
export const openConnection = (platform, { resumedSession, handlers }) => {
  const { http, network, push } = platform;
  const abortController = new AbortController();
  const activeCalls = new Set();

  /** Wraps an async function so that `close` waits for its calls. */
  const trackCalls =
    operation =>
    (...args) => {
      const call = (async () => operation(...args))();
      const removeCall = () => activeCalls.delete(call);
      activeCalls.add(call);
      call.then(removeCall, removeCall);
      return call;
    };

  const api = createSocialApi(
    trackCalls(createAuthorizedClient(platform, abortController.signal)),
  );
  const cache = createSocialCache(platform, api, handlers.cache);
  const outbox = createOutbox(platform, api, handlers.outbox);
  const presence = createPresenceReporter(api, {
    resumedSession,
    onSent: handlers.onPresenceSent,
  });

  const syncTask = createLoggedTask('The social sync', async () => {
    if (!http.isConfigured || !network.isOnline()) {
      return;
    }
    try {
      await cache.refreshCache();
      await collectGifts(platform, api, handlers.onGiftsCredited);
      handlers.onSyncFinished(null);
    } catch (error) {
      handlers.onSyncFinished(error);
      throw error;
    }
  });
  const deliveryTask = createLoggedTask(
    'The outbox',
    outbox.deliverPendingItems,
  );

  const synchronize = () =>
    Promise.all([syncTask.trigger(), deliveryTask.trigger()]);

  const defineCommand = (operation, nextTask) =>
    trackCalls(async argument => {
      const result = await operation(argument);
      nextTask?.trigger();
      return result;
    });

  const commands = {
    queueNote: defineCommand(outbox.queueNote, deliveryTask),
    queueGift: defineCommand(outbox.queueGift, deliveryTask),
    discardItem: defineCommand(outbox.discardItem),
    renameProfile: defineCommand(cache.renameProfile),
    addFriend: defineCommand(cache.addFriend, syncTask),
    removeFriend: defineCommand(cache.removeFriend, syncTask),
    blockFriend: defineCommand(cache.blockFriend),
    blockNoteAuthor: defineCommand(cache.blockNoteAuthor, syncTask),
    deleteNote: defineCommand(cache.deleteNote),
    reportNote: defineCommand(cache.reportNote),
    markNotesRead: defineCommand(cache.markNotesRead, syncTask),
    listFriendNotes: api.listNotes,
    refresh: syncTask.trigger,
    synchronize,
    ...presence,
  };

  const unsubscribeFromPush = push.subscribeToEvents(syncTask.trigger);
  const unregisterDevice = push.registerDevice(api);
  synchronize();

  const close = async () => {
    unsubscribeFromPush();
    unregisterDevice();
    abortController.abort();
    await Promise.all([syncTask.stop(), deliveryTask.stop()]);
    await Promise.allSettled([...activeCalls]);
  };

  return { commands, close };
};
