import { act, screen } from '@testing-library/react-native';
import { Stop } from 'react-native-svg';
import { WINDOW_VIEWS } from '../../../components/art/rooms/props/windowViews';
import { RoomScene } from '../../../components/art/rooms/RoomScene';
import { RoomThumbnail } from '../../../components/art/rooms/RoomThumbnail';
import { useTimeOfDay } from '../../../hooks/bathroom/useTimeOfDay';
import { updateClock } from '../../../store/clockSlice';
import { MS_PER_MINUTE } from '../../../utils/dates';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import {
  advanceTime,
  renderApp,
  renderComponent,
} from '../../helpers/renderApp';
import { setTime } from '../../helpers/time';

const listDrawnSkies = () => {
  const stopColors = screen
    .UNSAFE_getAllByType(Stop)
    .map(({ props }) => props.stopColor);
  return Object.keys(WINDOW_VIEWS).filter(timeOfDay =>
    stopColors.includes(WINDOW_VIEWS[timeOfDay].zenithColor),
  );
};

test.each([
  ['04:59', 'night'],
  ['05:00', 'twilight'],
  ['07:00', 'day'],
  ['17:59', 'day'],
  ['18:00', 'twilight'],
  ['20:00', 'night'],
])('at %s local time the window shows %s', async (localTime, timeOfDay) => {
  setTime(`2026-06-17T${localTime}:00+09:00`);

  await renderApp(await createTestPlatform({ timeZone: 'Asia/Tokyo' }));

  expect(listDrawnSkies()).toEqual([timeOfDay]);
});

test('night falls while the app is open', async () => {
  setTime('2026-06-17T19:59:00Z');
  await renderApp(await createTestPlatform({ timeZone: 'UTC' }));

  await advanceTime(2 * MS_PER_MINUTE);

  expect(listDrawnSkies()).toEqual(['night']);
});

test('a clock update within one time of day causes no render', async () => {
  const Consumer = jest.fn(() => useTimeOfDay() && null);
  const { store } = await renderComponent(<Consumer />);
  Consumer.mockClear();

  setTime('2026-06-17T11:30:00Z');
  act(() => store.dispatch(updateClock()));

  expect(Consumer).not.toHaveBeenCalled();
});

test.each([
  ['a preview', <RoomScene />],
  ['a thumbnail', <RoomThumbnail roomId="classic" height={100} />],
])('%s shows daylight at night', async (_, element) => {
  setTime('2026-06-17T23:00:00Z');

  await renderComponent(element);

  expect(listDrawnSkies()).toEqual(['day']);
});
