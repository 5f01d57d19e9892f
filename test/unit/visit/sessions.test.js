import {
  discardSession,
  finishSession,
  loadSessions,
  startSession,
} from '../../../services/visit/sessionService';
import { createTestPlatform } from '../../helpers/createTestPlatform';
import { setTime } from '../../helpers/time';

const timeSession = async (platform, startTime, finishTime) => {
  setTime(startTime);
  await startSession(platform);
  setTime(finishTime);
  return finishSession(platform);
};

test('two concurrent starts create one session', async () => {
  const platform = await createTestPlatform();

  await Promise.all([startSession(platform), startSession(platform)]);

  expect(await loadSessions(platform)).toHaveLength(1);
});

test('a session across the end of summer time in Berlin lasts 600 s', async () => {
  const platform = await createTestPlatform({ timeZone: 'Europe/Berlin' });

  const session = await timeSession(
    platform,
    '2026-10-25T02:55:00+02:00',
    '2026-10-25T02:05:00+01:00',
  );

  expect(session.durationSec).toBe(600);
});

test('the duration is 0 when the clock is set back during a session', async () => {
  const session = await timeSession(
    await createTestPlatform(),
    '2026-06-17T08:00:00Z',
    '2026-06-17T07:00:00Z',
  );

  expect(session.durationSec).toBe(0);
});

test.each([
  ['11:00:00', false],
  ['11:00:01', true],
])('a session from 08:00 to %s has needsReview %s', async (time, expected) => {
  const session = await timeSession(
    await createTestPlatform(),
    '2026-06-17T08:00:00Z',
    `2026-06-17T${time}Z`,
  );

  expect(session).toMatchObject({ durationSec: 10800, needsReview: expected });
});

test('a finished, unsaved session does not block a start', async () => {
  const platform = await createTestPlatform();
  await startSession(platform);
  await finishSession(platform);

  expect(await startSession(platform)).toMatchObject({ state: 'running' });
});

test('finishing with no running session returns null', async () => {
  expect(await finishSession(await createTestPlatform())).toBeNull();
});

test('a discarded session leaves no record', async () => {
  const platform = await createTestPlatform();
  const session = await startSession(platform);

  await discardSession(platform, session.id);

  expect(await loadSessions(platform)).toEqual([]);
});
