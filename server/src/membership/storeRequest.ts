import { z } from 'zod';
import { ApiError } from '../http/apiError.js';

export interface StoreResponse {
  serviceName: string;
  status: number;
  /** Null for an empty body. */
  body: unknown;
}

/** Error messages name `serviceName` and never `url`, which can contain a proof of purchase. */
export async function sendStoreRequest(
  serviceName: string,
  url: string,
  { timeoutMs, ...requestInit }: RequestInit & { timeoutMs: number },
): Promise<StoreResponse> {
  let status: number | undefined;
  try {
    const response = await fetch(url, { ...requestInit, signal: AbortSignal.timeout(timeoutMs) });
    status = response.status;
    const text = await response.text();
    return { serviceName, status, body: text ? JSON.parse(text) : null };
  } catch (cause) {
    // A JSON.parse error is not attached as the cause: it quotes the body, which can contain `url`.
    throw status
      ? new ApiError('serviceUnavailable', `${serviceName} returned ${status} without a JSON body`)
      : new ApiError('serviceUnavailable', `${serviceName} did not respond`, { cause });
  }
}

export function assertSuccess({ serviceName, status }: StoreResponse): void {
  if (status >= 300) {
    throw new ApiError('serviceUnavailable', `${serviceName} returned ${status}`);
  }
}

export function parseSuccessBody<Body>(response: StoreResponse, schema: z.ZodType<Body>): Body {
  assertSuccess(response);
  const result = schema.safeParse(response.body);
  if (!result.success) {
    throw new ApiError(
      'serviceUnavailable',
      `${response.serviceName} sent an unexpected body: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
