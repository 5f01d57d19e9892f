/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['ProfileResponse']} Profile
 * @typedef {Schemas['FriendResponse']} Friend
 * @typedef {Schemas['GiftResponse']} Gift
 * @typedef {Schemas['NoteResponse']} WallNote
 */

/** The routes that need a token. `sendRequest` resolves with a response body. */
export const createSocialApi = sendRequest => {
  const send = (method, url, data) => sendRequest({ method, url, data });
  return {
    /** @returns {Promise<Profile>} */
    getProfile: () => send('get', '/profile'),
    /** @returns {Promise<Profile>} */
    updateProfile: displayName => send('patch', '/profile', { displayName }),
    deleteProfile: () => send('delete', '/profile'),

    /** @param {Schemas['PresenceRequest']['state']} state */
    setPresence: state => send('post', '/presence', { state }),

    /** @returns {Promise<Friend[]>} */
    listFriends: () => send('get', '/friends'),
    /** @returns {Promise<Friend>} */
    addFriend: inviteCode => send('post', '/friends', { inviteCode }),
    removeFriend: friendId => send('delete', `/friends/${friendId}`),
    blockFriend: friendId => send('post', `/friends/${friendId}/block`),

    /** @param {Schemas['GiftRequest']} gift */
    sendGift: ({ id, toId, amount, localDate }) =>
      send('post', '/gifts', { id, toId, amount, localDate }),
    /** @returns {Promise<Gift[]>} */
    listGifts: () => send('get', '/gifts'),
    claimGift: giftId => send('post', `/gifts/${giftId}/claim`),

    /** @param {Schemas['NoteRequest']} note */
    sendNote: ({ id, toId, text, localDate }) =>
      send('post', '/notes', { id, toId, text, localDate }),
    /** @returns {Promise<WallNote[]>} The caller's wall without `ownerId`. */
    listNotes: ownerId =>
      sendRequest({ url: '/notes', params: ownerId && { ownerId } }),
    markNoteRead: noteId => send('post', `/notes/${noteId}/read`),
    reportNote: noteId => send('post', `/notes/${noteId}/report`),
    blockNoteAuthor: noteId => send('post', `/notes/${noteId}/block`),
    deleteNote: noteId => send('delete', `/notes/${noteId}`),
  };
};
