import {
  createHttpClient,
  REQUEST_TIMEOUT_MS,
} from '../../../repositories/api/createHttpClient';
import { createSocialFakes } from '../../fakes/social';

const getFailure = async fault => {
  const { http } = createSocialFakes();
  http.injectFaults(() => fault);
  const result = http.get('/health').catch(error => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  return result;
};

test.each([null, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build sends nothing to the address %p',
  async apiUrl => {
    const adapter = jest.fn();
    const http = createHttpClient({ apiUrl, requiresHttps: true, adapter });

    await expect(http.get('/health')).rejects.toMatchObject({
      code: 'server_not_configured',
    });
    expect(http.isConfigured).toBe(false);
    expect(adapter).not.toHaveBeenCalled();
  },
);

test('a release build accepts an HTTPS address', () => {
  const apiUrl = 'https://api.example.com';
  expect(createHttpClient({ apiUrl, requiresHttps: true }).isConfigured).toBe(
    true,
  );
});

test('a 4xx with an error body is a refusal with its code and message', async () => {
  const body = { code: 'not_friends', message: 'You are not friends.' };
  const error = await getFailure({ response: { status: 403, body } });
  expect(error).toMatchObject({ ...body, isRefusal: true });
});

test.each([
  ['a lost response', { dropsResponse: true }, 'server_unreachable'],
  ['a timeout', { responseDelayMs: Infinity }, 'server_unreachable'],
  ['a 503', { response: { status: 503 } }, 'server_error'],
  ['a 429', { response: { status: 429 } }, 'rate_limited'],
  ['a proxy page', { response: { status: 404, body: '<p>' } }, 'server_error'],
])('%s is not a refusal', async (_, fault, code) => {
  expect(await getFailure(fault)).toMatchObject({ code, isRefusal: false });
});

test('Retry-After is converted to milliseconds', async () => {
  const response = { status: 429, headers: { 'retry-after': '30' } };
  expect((await getFailure({ response })).retryAfterMs).toBe(30000);
});
