import { selectIsMember } from '../membership/membershipSlice';
import { getCommands } from './runtimeMiddleware';
import { friendWallLoaded } from './socialSlice';

/** Returns a thunk creator that calls the connection's command `name`. */
const defineCommandThunk = name => argument => async dispatch =>
  dispatch(getCommands())[name](argument);

export const renameProfile = defineCommandThunk('renameProfile');
export const addFriend = defineCommandThunk('addFriend');
export const removeFriend = defineCommandThunk('removeFriend');
export const blockFriend = defineCommandThunk('blockFriend');
export const blockNoteAuthor = defineCommandThunk('blockNoteAuthor');
export const deleteNote = defineCommandThunk('deleteNote');
export const reportNote = defineCommandThunk('reportNote');
export const markNotesRead = defineCommandThunk('markNotesRead');
export const discardOutboxItem = defineCommandThunk('discardItem');

/** The argument is `{friend, amount}`. */
export const sendGift = defineCommandThunk('queueGift');

const queueNote = defineCommandThunk('queueNote');
const listFriendNotes = defineCommandThunk('listFriendNotes');

/** `note` is `{friend, text, replacedId?}`. */
export const sendNote = note => (dispatch, getState) =>
  dispatch(queueNote({ ...note, isMember: selectIsMember(getState()) }));

export const loadFriendWall = ownerId => async dispatch => {
  const notes = await dispatch(listFriendNotes(ownerId));
  dispatch(friendWallLoaded({ ownerId, notes }));
};

/** Updates the profile, friends, wall and gifts. Never rejects. */
export const refreshSocial = () => async dispatch =>
  dispatch(getCommands())?.refresh();
