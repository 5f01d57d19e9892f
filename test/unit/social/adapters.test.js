import NetInfo from '@react-native-community/netinfo';
import { SOCIAL_POLL_INTERVAL_MS } from '../../../constants/social';
import { createNetwork } from '../../../platform/social/createNetwork';
import { createPollingPush } from '../../../platform/social/createPollingPush';
import { createFriendship } from '../../helpers/social';
import { flushTasks } from '../../helpers/store';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('the network adapter', () => {
  test('disables the reachability request', () => {
    createNetwork();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  test('reports only changes, and counts an unknown state as online', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;
    [true, false, false, null].forEach(isConnected =>
      emitState({ isConnected }),
    );

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('the polling push adapter', () => {
  let platform, friend, listener, unregisterDevice;

  beforeEach(async () => {
    const friendship = await createFriendship();
    ({ platform, friend } = friendship);
    const push = createPollingPush(platform);
    listener = jest.fn();
    push.subscribeToEvents(listener);
    unregisterDevice = push.registerDevice(friendship.user.api);
  });

  test('emits each note and gift once', async () => {
    const note = await friend.sendNote('Hello');
    const gift = await friend.sendRolls(5);
    await flushTasks(3 * SOCIAL_POLL_INTERVAL_MS);

    expect(listener.mock.calls).toEqual([
      [{ type: 'note', id: note.id }],
      [{ type: 'gift', id: gift.id }],
    ]);
  });

  test.each([
    ['in the background', () => platform.appState.setState('background')],
    ['after it is unregistered', () => unregisterDevice()],
  ])('does not poll %s', async (_, stopPolling) => {
    await friend.sendNote('Hello');
    stopPolling();
    await flushTasks(3 * SOCIAL_POLL_INTERVAL_MS);

    expect(listener).not.toHaveBeenCalled();
  });
});
