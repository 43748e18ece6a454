import { z } from 'zod';

import { ApiError } from './api-error';
import { describeRequest } from './describe-request';

const errorBodySchema = z.object({ code: z.string(), reason: z.string().optional() });

interface CallResult<Data> {
  data?: Data;
  error?: unknown;
  request: Request;
  response: Response;
}

/** Returns the validated body of a generated SDK call, or throws an `ApiError`. */
export async function readResponse<Data>(call: Promise<CallResult<Data>>): Promise<Data> {
  // The SDK resolves for transport and HTTP errors, and rejects only for an invalid body.
  const { data, error, request, response } = await call.catch((cause: unknown) => {
    throw new ApiError('invalid_response', `Invalid response body: ${String(cause)}`);
  });
  if (data !== undefined) {
    return data;
  }
  if (error instanceof ApiError) {
    throw error;
  }
  throw new ApiError('http', `${describeRequest(request)} returned status=${response.status}`, {
    status: response.status,
    ...errorBodySchema.safeParse(error).data,
    retryAfterSeconds: Number(response.headers.get('Retry-After')) || undefined,
  });
}
