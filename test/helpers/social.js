import { createIdentityApi } from '../../repositories/api/createIdentityApi';
import {
  createIdentity,
  loadIdentity,
} from '../../repositories/social/identityRepository';
import { toLocalDate } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { createSocialFakes } from '../fakes/social';
import { createTestPlatform } from './createTestPlatform';
import { grantRolls } from './rolls';

const signIn = async (server, identity) => {
  const api = await createIdentityApi(createSocialFakes(server).http, identity);
  return { api, ...(await api.getProfile()) };
};

/** Registers another user on the platform's server, through its own client. */
export const registerUser = async (platform, displayName = 'Demo friend') => {
  const user = await signIn(platform.http.server, createIdentity());
  await user.api.updateProfile(displayName);
  return { ...user, friendId: user.anonymousId, displayName };
};

/** Returns a platform with `balance` rolls, and one friend who can send to it. */
export const createFriendship = async ({ balance = 0, ...options } = {}) => {
  const platform = await createTestPlatform(options);
  await grantRolls(platform, balance);
  const identity = await loadIdentity(platform.secureStore);
  const user = await signIn(platform.http.server, identity);
  const friend = await registerUser(platform);
  await friend.api.addFriend(user.inviteCode);

  const createDelivery = content => ({
    id: createId(),
    toId: user.anonymousId,
    localDate: toLocalDate(Date.now(), 0),
    ...content,
  });
  friend.sendNote = text => friend.api.sendNote(createDelivery({ text }));
  friend.sendRolls = amount => friend.api.sendGift(createDelivery({ amount }));
  friend.removeUser = () => friend.api.removeFriend(user.anonymousId);
  return { platform, user, friend };
};

/** Returns `platform` with the same storage and server, and no old subscriptions. */
export const restartPlatform = platform => {
  // Clearing the timers also resets the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  return { ...platform, ...createSocialFakes(platform.http.server) };
};

/** `route` is a method and a path, such as 'POST /gifts'. */
const isRoute = (request, route) =>
  `${request.method} ${request.path}` === route;

export const listRequests = (platform, route) =>
  platform.http.requests.filter(request => isRoute(request, route));

export const injectRouteFault = (platform, route, fault) =>
  platform.http.injectFaults(request => isRoute(request, route) && fault);
