import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectUnreadNoteIds,
  selectWallNotes,
} from '../../store/social/socialSelectors';
import { markNotesRead } from '../../store/social/socialThunks';
import { logError } from '../../utils/errors';
import { useSocialRefresh } from './useSocialRefresh';

/** Marks the wall as read. Notes keep `isNew` until the screen closes. */
export const useMyWall = () => {
  const dispatch = useDispatch();
  const notes = useSelector(state => selectWallNotes(state, null));
  const unreadIds = useSelector(selectUnreadNoteIds);
  const [newIds, setNewIds] = useState(unreadIds);
  useSocialRefresh();

  useEffect(() => {
    if (unreadIds.length > 0) {
      setNewIds(ids => [...ids, ...unreadIds]);
      dispatch(markNotesRead(unreadIds)).catch(error =>
        logError('Marking notes as read', error),
      );
    }
  }, [dispatch, unreadIds]);

  return notes.map(note => ({ ...note, isNew: newIds.includes(note.id) }));
};
