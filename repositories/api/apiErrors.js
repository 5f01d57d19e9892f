import { MS_PER_SECOND } from '../../utils/dates';
import { UserError } from '../../utils/errors';

/** The codes of failures that are not refusals. */
export const API_ERROR_CODES = {
  notConfigured: 'server_not_configured',
  unreachable: 'server_unreachable',
  rateLimited: 'rate_limited',
  serverError: 'server_error',
};

const MESSAGES = {
  [API_ERROR_CODES.notConfigured]:
    'This version of Twoply has no server to connect to.',
  [API_ERROR_CODES.unreachable]:
    'Twoply couldn’t reach its server. Check your connection and try again.',
  [API_ERROR_CODES.rateLimited]: 'Too many tries. Wait a while and try again.',
  [API_ERROR_CODES.serverError]:
    'The server had a problem. Try again in a moment.',
};

/**
 * A failed request. `isRefusal` means that the server read the request and
 * declined it, so it had no effect. Any other failure can be retried, and the
 * request may or may not have taken effect.
 */
export class ApiError extends UserError {
  constructor({ code, message, status, isRefusal = false, retryAfterMs = 0 }) {
    super(code, message ?? MESSAGES[code]);
    this.status = status;
    this.isRefusal = isRefusal;
    this.retryAfterMs = retryAfterMs;
  }
}

const hasErrorBody = ({ data }) =>
  typeof data?.code === 'string' && typeof data.message === 'string';

/** Converts an axios error. The result holds no part of the request. */
export const toApiError = error => {
  if (error instanceof ApiError) {
    return error;
  }
  const { response } = error;
  if (!response) {
    return new ApiError({ code: API_ERROR_CODES.unreachable });
  }
  const { status, data, headers } = response;
  if (status === 429) {
    return new ApiError({
      code: API_ERROR_CODES.rateLimited,
      message: hasErrorBody(response) ? data.message : undefined,
      status,
      retryAfterMs: (Number(headers['retry-after']) || 0) * MS_PER_SECOND,
    });
  }
  // A 4xx without the API's error body comes from a proxy, not from the server.
  if (status >= 500 || !hasErrorBody(response)) {
    return new ApiError({ code: API_ERROR_CODES.serverError, status });
  }
  const { code, message } = data;
  return new ApiError({ code, message, status, isRefusal: true });
};
