import { z } from 'zod';
import { refuseUnless } from './refusals';
import { getIsoTime } from './rules';

const toFriendResponse = (tables, caller, friendId) => ({
  friendId,
  displayName: tables.profiles.get(friendId).displayName,
  addedAt: caller.friends.get(friendId),
});

const removeFriend = (tables, caller, friendId) => {
  caller.friends.delete(friendId);
  tables.profiles.get(friendId)?.friends.delete(caller.anonymousId);
};

export const blockProfile = (tables, caller, blockedId) => {
  removeFriend(tables, caller, blockedId);
  caller.blockedIds.add(blockedId);
  tables.notes = tables.notes.filter(
    ({ fromId, toId }) => fromId !== blockedId || toId !== caller.anonymousId,
  );
};

export const friendRoutes = {
  'GET /friends': {
    handle: ({ tables, caller }) =>
      [...caller.friends.keys()].map(friendId =>
        toFriendResponse(tables, caller, friendId),
      ),
  },
  'POST /friends': {
    bodySchema: z.strictObject({ inviteCode: z.string().max(64) }),
    handle: ({ tables, caller, body }) => {
      const code = body.inviteCode.replace(/[\s-]/g, '').toUpperCase();
      const owner = [...tables.profiles.values()].find(
        ({ inviteCode }) => inviteCode === code,
      );
      refuseUnless(owner, 'invite_code_not_found');
      refuseUnless(owner !== caller, 'own_invite_code');
      refuseUnless(!caller.blockedIds.has(owner.anonymousId), 'blocked_by_you');
      refuseUnless(
        !owner.blockedIds.has(caller.anonymousId),
        'invite_code_not_found',
      );
      const addedAt = caller.friends.get(owner.anonymousId) ?? getIsoTime();
      caller.friends.set(owner.anonymousId, addedAt);
      owner.friends.set(caller.anonymousId, addedAt);
      return toFriendResponse(tables, caller, owner.anonymousId);
    },
  },
  'DELETE /friends/:id': {
    handle: ({ tables, caller, id }) => removeFriend(tables, caller, id),
  },
  'POST /friends/:id/block': {
    handle: ({ tables, caller, id }) => blockProfile(tables, caller, id),
  },
};
