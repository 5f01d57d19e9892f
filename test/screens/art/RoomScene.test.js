import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { REACTION_DURATION_MS } from '../../../components/art/companions/CompanionButton';
import { Face } from '../../../components/art/companions/Face';
import {
  HAPPY_EXPRESSION,
  POSES,
} from '../../../components/art/companions/poses';
import {
  BLINK_DURATION_MS,
  BLINK_INTERVAL_MS,
} from '../../../components/art/companions/useBlink';
import { RoomScene } from '../../../components/art/rooms/RoomScene';

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const getFaceProps = () => screen.UNSAFE_getByType(Face).props;
const pressCompanion = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Ply' }));
const mockReduceMotion = isEnabled =>
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(isEnabled);

beforeEach(() => {
  jest.useFakeTimers();
  mockReduceMotion(false);
});

afterEach(() => jest.useRealTimers());

test('shows the speech and the wall content', () => {
  render(<RoomScene speech="Ready when you are" wall={<Text>2 notes</Text>} />);
  expect(screen.getByText('Ready when you are')).toBeVisible();
  expect(screen.getByText('2 notes')).toBeVisible();
});

test('has no button without onCompanionPress', () => {
  render(<RoomScene />);
  expect(screen.queryByRole('button')).toBeNull();
});

test('pressing the companion calls onCompanionPress', () => {
  const onCompanionPress = jest.fn();
  render(<RoomScene onCompanionPress={onCompanionPress} />);
  pressCompanion();
  expect(onCompanionPress).toHaveBeenCalledTimes(1);
});

test('a press shows a happy face until the reaction ends', async () => {
  render(<RoomScene mood="sitting" onCompanionPress={jest.fn()} />);
  pressCompanion();
  expect(getFaceProps().expression).toBe(HAPPY_EXPRESSION);
  await advanceTime(REACTION_DURATION_MS);
  expect(getFaceProps().expression).toBe(POSES.sitting.expression);
});

test('an animated companion blinks', async () => {
  render(<RoomScene isAnimated />);
  await advanceTime(BLINK_INTERVAL_MS);
  expect(getFaceProps().isBlinking).toBe(true);
  await advanceTime(BLINK_DURATION_MS);
  expect(getFaceProps().isBlinking).toBe(false);
});

describe('leaves no timer running', () => {
  const getSettledTimerCount = async () => {
    await advanceTime(0);
    await advanceTime(100);
    return jest.getTimerCount();
  };

  test('with Reduce Motion on', async () => {
    mockReduceMotion(true);
    render(<RoomScene isAnimated />);
    expect(await getSettledTimerCount()).toBe(0);
  });

  test('after isAnimated becomes false', async () => {
    render(<RoomScene isAnimated />);
    expect(await getSettledTimerCount()).toBeGreaterThan(0);
    screen.rerender(<RoomScene isAnimated={false} />);
    expect(await getSettledTimerCount()).toBe(0);
  });

  test('after unmounting during a reaction', async () => {
    render(<RoomScene isAnimated onCompanionPress={jest.fn()} />);
    pressCompanion();
    screen.unmount();
    expect(await getSettledTimerCount()).toBe(0);
  });
});
