export type StorageErrorCode = 'storage_unreadable' | 'storage_newer' | 'write_failed';

/** An edit of the user's data that was refused or not stored. Screens select their text by `code`. */
export class EditError<Code extends string = StorageErrorCode> extends Error {
  override readonly name = 'EditError';
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.code = code;
  }
}

export function createNewerDocumentError(key: string, schemaVersion: number): EditError {
  return new EditError('storage_newer', `key=${key} is above schemaVersion=${schemaVersion}`);
}

/** Returns the `code` of an `EditError`. Any other `error` counts as a failed write. */
export function getErrorCode<Code = StorageErrorCode>(error: unknown): Code | StorageErrorCode {
  return error instanceof EditError ? error.code : 'write_failed';
}
