import { tzOffset } from '@date-fns/tz';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DateTimeField } from '../../../platform/DateTimeField';
import { locale } from '../../../platform/locale';
import { fromPickerDate, toPickerDate } from '../../../platform/pickerDates';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});
jest.mock('../../../components/common/ModalRoot', () => ({
  ModalRoot: ({ children }) => children,
}));
jest.mock('../../../platform/locale', () => ({
  locale: {
    getUtcOffsetMinutes: jest.fn(),
    getFirstWeekday: () => 1,
    uses24HourClock: () => true,
  },
}));

const setTimeZone = timeZone =>
  locale.getUtcOffsetMinutes.mockImplementation(timestampMs =>
    tzOffset(timeZone, new Date(timestampMs)),
  );

const openField = (os, props) => {
  jest.replaceProperty(Platform, 'OS', os);
  setTimeZone('Europe/Berlin');
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DateTimeField label="Start" displayValue="Today" {...props} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
};

describe.each([
  'America/Santiago',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('in %s', timeZone => {
  const formatWallClock = date => date.toLocaleString('sv-SE', { timeZone });

  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['date', '2026-03-29'],
    ['date', '2026-09-06'],
    ['time', '00:00'],
    ['time', '02:30'],
    ['time', '23:59'],
  ])('the picker shows and returns the %s %s', (mode, value) => {
    const date = toPickerDate(mode, value);
    expect(formatWallClock(date)).toContain(value);
    expect(fromPickerDate(mode, date)).toBe(value);
  });
});

test('on Android a press opens the system dialog and reports its date', () => {
  const onChange = jest.fn();
  openField('android', {
    mode: 'date',
    value: '2026-07-01',
    maximumDate: '2026-07-02',
    onChange,
  });
  const [options] = DateTimePickerAndroid.open.mock.lastCall;
  expect(options).toMatchObject({
    value: new Date('2026-07-01T12:00:00+02:00'),
    maximumDate: new Date('2026-07-02T12:00:00+02:00'),
    firstDayOfWeek: 1,
  });
  options.onValueChange({}, new Date('2026-06-30T00:30:00+02:00'));
  expect(onChange).toHaveBeenCalledWith('2026-06-30');
});

test('on iOS the dialog reports the time and Done closes it', () => {
  const onChange = jest.fn();
  openField('ios', { mode: 'time', value: '08:00', onChange });
  const date = new Date('2020-01-15T21:45:00+01:00');
  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, date);
  // The dialog ignores presses until its double tap guard has ended.
  act(() => jest.runOnlyPendingTimers());
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith('21:45');
  expect(screen.queryByTestId('picker')).toBeNull();
});
