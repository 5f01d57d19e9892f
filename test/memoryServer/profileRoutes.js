import { z } from 'zod';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { refuseUnless } from './refusals';
import { defineText, normalizeText } from './rules';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const PRESENCE_LIFETIME_MS = 30 * MS_PER_MINUTE;

const createInviteCode = () =>
  Array.from(
    { length: 8 },
    () => CODE_ALPHABET[Math.floor(Math.random() * CODE_ALPHABET.length)],
  ).join('');

const encodeSegment = value =>
  btoa(JSON.stringify(value))
    .replace(/[=]/g, '')
    .replace(/\+/g, '-')
    .replace(/\//g, '_');

const issueToken = (tables, profile) => {
  const expiresAt = Date.now() + MS_PER_HOUR;
  const claims = {
    sub: profile.anonymousId,
    exp: Math.floor(expiresAt / MS_PER_SECOND),
  };
  const token = [{ alg: 'none' }, claims, createId()]
    .map(encodeSegment)
    .join('.');
  tables.tokens.set(token, { profile, expiresAt });
  return token;
};

const createProfile = identity => ({
  ...identity,
  displayName: 'Anonymous',
  inviteCode: createInviteCode(),
  friends: new Map(),
  blockedIds: new Set(),
  usage: new Map(),
  sittingUntil: 0,
});

const toProfileResponse = ({ anonymousId, displayName, inviteCode }) => ({
  anonymousId,
  displayName,
  inviteCode,
});

export const profileRoutes = {
  'POST /auth/token': {
    isPublic: true,
    bodySchema: z.strictObject({
      anonymousId: z.guid(),
      secret: z.string().regex(/^[0-9a-f]{64}$/i),
    }),
    handle: ({ tables, body }) => {
      const profile =
        tables.profiles.get(body.anonymousId) ?? createProfile(body);
      refuseUnless(profile.secret === body.secret, 'invalid_credentials');
      tables.profiles.set(body.anonymousId, profile);
      return { token: issueToken(tables, profile) };
    },
  },
  'GET /profile': { handle: ({ caller }) => toProfileResponse(caller) },
  'PATCH /profile': {
    bodySchema: z.strictObject({ displayName: defineText(20) }),
    handle: ({ caller, body }) => {
      caller.displayName = normalizeText(body.displayName);
      return toProfileResponse(caller);
    },
  },
  'DELETE /profile': {
    handle: ({ tables, caller: { anonymousId } }) => {
      tables.profiles.delete(anonymousId);
      tables.profiles.forEach(({ friends }) => friends.delete(anonymousId));
      tables.gifts = tables.gifts.filter(({ toId }) => toId !== anonymousId);
      tables.notes = tables.notes.filter(
        ({ fromId, toId }) => fromId !== anonymousId && toId !== anonymousId,
      );
    },
  },
  'POST /presence': {
    bodySchema: z.strictObject({ state: z.enum(['sitting', 'stood']) }),
    handle: ({ caller, body }) => {
      caller.sittingUntil =
        body.state === 'sitting' ? Date.now() + PRESENCE_LIFETIME_MS : 0;
    },
  },
  'GET /presence/count': {
    isPublic: true,
    handle: ({ tables }) => ({
      sittingCount: [...tables.profiles.values()].filter(
        ({ sittingUntil }) => sittingUntil > Date.now(),
      ).length,
    }),
  },
};
