import { socialCacheRecord } from '../../repositories/social/socialRecords';
import { createTaskQueue } from '../../utils/createTaskQueue';
import {
  displayNameSchema,
  inviteCodeSchema,
  parseInput,
} from './inputSchemas';

export const listUnreadNotes = ({ notes, readNoteIds }) =>
  notes.filter(({ id, readAt }) => !readAt && !readNoteIds.includes(id));

const ignoreMissingNote = error => {
  if (error.code !== 'note_not_found') {
    throw error;
  }
};

/**
 * Keeps the stored profile, friends and wall in step with the server.
 * Callbacks: `onChange(cache)` and `onNotesReceived(notes)`.
 */
export const createSocialCache = ({ keyValueStore }, api, callbacks) => {
  // Operations run in turn, so that a slow list cannot undo a later change.
  const enqueueTask = createTaskQueue();
  const defineOperation = operation => argument =>
    enqueueTask(() => operation(argument));

  const readCache = () => socialCacheRecord.read(keyValueStore);

  const updateCache = getChanges => {
    const previousCache = readCache();
    const cache = { ...previousCache, ...getChanges(previousCache) };
    if (JSON.stringify(cache) !== JSON.stringify(previousCache)) {
      socialCacheRecord.write(keyValueStore, cache);
      callbacks.onChange(cache);
    }
    return cache;
  };

  const omitFriend = (friends, omittedId) =>
    friends.filter(({ friendId }) => friendId !== omittedId);

  const refreshCache = async () => {
    const sentReadIds = readCache().readNoteIds;
    for (const noteId of sentReadIds) {
      await api.markNoteRead(noteId).catch(ignoreMissingNote);
    }
    const [profile, friends, notes] = await Promise.all([
      api.getProfile(),
      api.listFriends(),
      api.listNotes(),
    ]);
    const knownIds = new Set(readCache().notes.map(({ id }) => id));
    const cache = updateCache(({ readNoteIds }) => ({
      profile,
      friends,
      notes,
      readNoteIds: readNoteIds.filter(id => !sentReadIds.includes(id)),
    }));
    const newNotes = listUnreadNotes(cache).filter(
      ({ id }) => !knownIds.has(id),
    );
    if (newNotes.length > 0) {
      callbacks.onNotesReceived(newNotes);
    }
  };

  const renameProfile = async name => {
    const profile = await api.updateProfile(
      parseInput(displayNameSchema, name),
    );
    updateCache(() => ({ profile }));
  };

  const addFriend = async inviteCode => {
    const friend = await api.addFriend(
      parseInput(inviteCodeSchema, inviteCode),
    );
    updateCache(({ friends }) => ({
      friends: [friend, ...omitFriend(friends, friend.friendId)],
    }));
    return friend;
  };

  const removeFriend = async friendId => {
    await api.removeFriend(friendId);
    updateCache(({ friends }) => ({ friends: omitFriend(friends, friendId) }));
  };

  const blockFriend = async friendId => {
    await api.blockFriend(friendId);
    updateCache(({ friends, notes }) => ({
      friends: omitFriend(friends, friendId),
      notes: notes.filter(({ fromId }) => fromId !== friendId),
    }));
  };

  const defineNoteRemoval = sendRemoval =>
    defineOperation(async noteId => {
      await sendRemoval(noteId).catch(ignoreMissingNote);
      updateCache(({ notes }) => ({
        notes: notes.filter(({ id }) => id !== noteId),
      }));
    });

  /** Works offline: the next refresh tells the server. */
  const markNotesRead = noteIds => {
    updateCache(({ readNoteIds }) => ({
      readNoteIds: [...new Set([...readNoteIds, ...noteIds])],
    }));
  };

  return {
    refreshCache: defineOperation(refreshCache),
    renameProfile: defineOperation(renameProfile),
    addFriend: defineOperation(addFriend),
    removeFriend: defineOperation(removeFriend),
    blockFriend: defineOperation(blockFriend),
    deleteNote: defineNoteRemoval(api.deleteNote),
    reportNote: defineNoteRemoval(async noteId => {
      await api.reportNote(noteId);
      await api.deleteNote(noteId);
    }),
    blockNoteAuthor: defineNoteRemoval(api.blockNoteAuthor),
    markNotesRead,
  };
};
