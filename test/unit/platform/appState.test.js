import { AppState } from 'react-native';
import { appState } from '../../../platform/appState';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('the system state %s is reported as %s', (systemState, expectedState) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  handleChange(systemState);
  expect(listener).toHaveBeenCalledWith(expectedState);
});

test('unsubscribing removes the system subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  appState.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});
