type ApiErrorKind = 'network' | 'timeout' | 'http' | 'invalid_response';

interface HttpErrorDetails {
  status?: number;
  /** The `code` field of the server's error body. */
  code?: string;
  /** The `reason` field, which names a special case of `code`. */
  reason?: string;
  retryAfterSeconds?: number;
}

/** A failed API call. Screens select their text by `kind`, `status` or `code`, never `message`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: string;
  readonly reason?: string;
  readonly retryAfterSeconds?: number;

  constructor(kind: ApiErrorKind, message: string, details: HttpErrorDetails = {}) {
    super(message);
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.reason = details.reason;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
