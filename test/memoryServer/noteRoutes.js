import { z } from 'zod';
import { blockProfile } from './friendRoutes';
import { refuseUnless } from './refusals';
import {
  acceptDelivery,
  defineDelivery,
  defineText,
  describeAuthor,
  getIsoTime,
  normalizeText,
} from './rules';

const NOTE_CAP = { code: 'note_cap_reached', limit: 6, quantity: 1 };

/** Defines a route on one note of the caller's wall. */
const defineWallRoute = handleNote => ({
  handle: ({ tables, caller, id }) => {
    const note = tables.notes.find(candidate => candidate.id === id);
    refuseUnless(note?.toId === caller.anonymousId, 'note_not_found');
    handleNote(note, tables, caller);
  },
});

export const noteRoutes = {
  'POST /notes': {
    bodySchema: defineDelivery({ text: defineText(80) }),
    handle: context =>
      acceptDelivery(context, NOTE_CAP, delivery =>
        context.tables.notes.unshift({
          ...delivery,
          text: normalizeText(context.body.text),
          readAt: null,
        }),
      ),
  },
  'GET /notes': {
    querySchema: z.strictObject({ ownerId: z.guid().optional() }),
    handle: ({ tables, caller, query: { ownerId = caller.anonymousId } }) => {
      const isOwnWall = ownerId === caller.anonymousId;
      refuseUnless(isOwnWall || caller.friends.has(ownerId), 'not_friends');
      return tables.notes
        .filter(({ toId }) => toId === ownerId)
        .map(note => ({
          ...note,
          ...describeAuthor(tables, caller, note.fromId),
          readAt: isOwnWall ? note.readAt : null,
        }));
    },
  },
  'POST /notes/:id/read': defineWallRoute(note => {
    note.readAt ??= getIsoTime();
  }),
  'POST /notes/:id/report': defineWallRoute((note, tables) =>
    tables.reports.push({ ...note }),
  ),
  'POST /notes/:id/block': defineWallRoute((note, tables, caller) =>
    blockProfile(tables, caller, note.fromId),
  ),
  'DELETE /notes/:id': defineWallRoute((note, tables) =>
    tables.notes.splice(tables.notes.indexOf(note), 1),
  ),
};
