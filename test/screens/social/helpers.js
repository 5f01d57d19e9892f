import { act, screen } from '@testing-library/react-native';
import { press, renderApp, waitUntilIdle } from '../../helpers/renderApp';
import { createFriendship } from '../../helpers/social';

export const setOnline = async (platform, isOnline) => {
  await act(async () => platform.network.setOnline(isOnline));
  await waitUntilIdle();
};

/** Opens Friends with one friend. `prepare(friendship)` runs before launch. */
export const openFriends = async (prepare, options) => {
  const friendship = await createFriendship(options);
  await prepare?.(friendship);
  await renderApp(friendship.platform);
  await press('Friends');
  return friendship;
};

export const expectText = text =>
  expect(screen.getByText(text)).toBeOnTheScreen();
