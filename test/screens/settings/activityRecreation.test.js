import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setAppState, waitUntilIdle } from '../../helpers/renderApp';

test('a new activity prompts once for the lock and reuses the connection', async () => {
  const platform = await createTestPlatform({ settings: { lockOn: true } });
  const registerDevice = jest.spyOn(platform.push, 'registerDevice');
  render(<App platform={platform} />);
  await waitUntilIdle();
  await setAppState(platform, 'background');
  screen.unmount();

  platform.appState.setState('active');
  render(<App platform={platform} />);
  await waitUntilIdle();

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  expect(platform.appLock.getStatus().promptCount).toBe(2);
  expect(registerDevice).toHaveBeenCalledTimes(1);
});
