import { create as createAxios, type AxiosInstance, type AxiosResponse } from 'axios';
import type { Adapters } from '../../adapters/adapters';
import type { ErrorResponse } from '../../types/api';
import { RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions extends Pick<Adapters, 'apiBaseUrl' | 'httpAdapter'> {
  sessionToken?: string;
  /** Called after every request, with null on success. */
  onSettled?: (error: RequestError | null) => void;
}

function findResponseError(
  response: AxiosResponse<Partial<ErrorResponse> | string | null>,
): RequestError | null {
  const { status, data, headers } = response;
  if (status === 204) {
    return null;
  }
  const retryAfterMs = Number(headers['retry-after']) * 1000 || null;
  if (typeof data === 'object' && data !== null) {
    if (status === 200) {
      return null;
    }
    if (data.error?.code) {
      return new RequestError(data.error.code, data.error.message, retryAfterMs);
    }
  }
  // A captive portal or a proxy responded instead of the server, possibly with status 200.
  return new RequestError('unreachable', `The ${status} response has no API body`, retryAfterMs);
}

/** Every failure of the returned client is a RequestError. */
export function createHttpClient({
  apiBaseUrl,
  httpAdapter,
  sessionToken,
  onSettled,
}: HttpClientOptions): AxiosInstance {
  const client = createAxios({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    validateStatus: () => true,
  });
  client.interceptors.response.use(
    (response: AxiosResponse<Partial<ErrorResponse> | string | null>) => {
      const error = findResponseError(response);
      onSettled?.(error);
      return error ? Promise.reject(error) : response;
    },
    (transportError: Error) => {
      const error = new RequestError('unreachable', transportError.message);
      onSettled?.(error);
      return Promise.reject(error);
    },
  );
  return client;
}
