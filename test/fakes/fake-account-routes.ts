import { randomUUID } from 'node:crypto';

import type {
  BackupBlob,
  BackupMeta,
  Credentials,
  ErrorResponse,
} from '../../src/api/generated/types.gen';
import { zBackupBlob, zCodeRequest, zCodeSubmission } from '../../src/api/generated/zod.gen';
import { createErrorResponse, createJsonResponse, type FakeApi } from './fake-api';

const FIRST_CODE = 100_001;
const MAX_ATTEMPT_COUNT = 5;
const uploadSchema = zBackupBlob.omit({ userId: true, createdAt: true, sizeBytes: true });

type BackupFields = Omit<BackupBlob, 'userId' | 'version' | 'createdAt' | 'sizeBytes'>;

interface SentMail {
  email: string;
  code: string;
  language: string | null;
}

interface FakeAccounts {
  sentMails: SentMail[];
  /** Clearing it expires every session. */
  emailsByToken: Map<string, string>;
  backupsByEmail: Map<string, BackupBlob>;
  getLatestCode(): string;
  /** Stores a backup as another phone would. */
  storeBackup(email: string, fields: BackupFields, version?: number): BackupMeta;
}

function buildMeta({ version, createdAt, sizeBytes, folders, favorites }: BackupBlob): BackupMeta {
  const etag = `"${createdAt}"`;
  return {
    etag,
    version,
    createdAt,
    sizeBytes,
    folders: folders.length,
    favorites: favorites.length,
  };
}

function isPreconditionFailed(headers: Headers, storedBlob: BackupBlob | undefined): boolean {
  if (headers.has('If-Match')) {
    return !storedBlob || headers.get('If-Match') !== buildMeta(storedBlob).etag;
  }
  return headers.get('If-None-Match') === '*' && storedBlob !== undefined;
}

function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

/** Adds the sign-in, account and backup routes. */
export function addFakeAccountRoutes(api: FakeApi): FakeAccounts {
  const sentMails: SentMail[] = [];
  const codesByRequest = new Map<string, { code: string; attemptCount: number }>();
  const userIdsByEmail = new Map<string, string>();
  const emailsByToken = new Map<string, string>();
  const backupsByEmail = new Map<string, BackupBlob>();
  let backupCount = 0;

  function getOrCreateUserId(email: string): string {
    const userId = userIdsByEmail.get(email) ?? randomUUID();
    userIdsByEmail.set(email, userId);
    return userId;
  }

  function storeBackup(email: string, fields: BackupFields, version = 1): BackupMeta {
    backupCount += 1;
    const blob = {
      ...fields,
      version,
      userId: getOrCreateUserId(email),
      // The offset keeps timestamps distinct under fake timers.
      createdAt: new Date(Date.now() + backupCount).toISOString(),
      sizeBytes: Buffer.byteLength(JSON.stringify(fields)),
    };
    backupsByEmail.set(email, blob);
    return buildMeta(blob);
  }

  function addPrivateRoute(
    method: Parameters<FakeApi['addRoute']>[0],
    path: string,
    handleRequest: (request: {
      email: string;
      token: string;
      headers: Headers;
      body: unknown;
    }) => Response,
  ): void {
    api.addRoute(method, path, ({ headers, body }) => {
      const token = headers.get('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
      const email = emailsByToken.get(token);
      return email
        ? handleRequest({ email, token, headers, body })
        : createErrorResponse(401, 'invalid_token');
    });
  }

  function addBackupQuery(path: string, createResponse: (blob: BackupBlob) => Response): void {
    addPrivateRoute('GET', path, ({ email }) => {
      const blob = backupsByEmail.get(email);
      return blob ? createResponse(blob) : createErrorResponse(404, 'backup_not_found');
    });
  }

  api.addRoute('POST', '/auth/request', ({ headers, body }) => {
    const { email, requestId } = zCodeRequest.parse(body);
    const code = String(FIRST_CODE + sentMails.length);
    codesByRequest.set(`${email} ${requestId}`, { code, attemptCount: 0 });
    sentMails.push({ email, code, language: headers.get('Accept-Language') });
    return createEmptyResponse();
  });

  api.addRoute('POST', '/auth/verify', ({ body }) => {
    const { email, requestId, code } = zCodeSubmission.parse(body);
    const sentCode = codesByRequest.get(`${email} ${requestId}`);
    if (!sentCode) {
      return createErrorResponse(401, 'invalid_code');
    }
    sentCode.attemptCount += 1;
    if (sentCode.code !== code || sentCode.attemptCount > MAX_ATTEMPT_COUNT) {
      const reason = sentCode.attemptCount >= MAX_ATTEMPT_COUNT ? 'attempts_exhausted' : undefined;
      return createJsonResponse<ErrorResponse>(
        { code: 'invalid_code', message: 'Refused', reason },
        401,
      );
    }
    const token = randomUUID();
    codesByRequest.delete(`${email} ${requestId}`);
    emailsByToken.set(token, email);
    return createJsonResponse<Credentials>({ token, userId: getOrCreateUserId(email) });
  });

  addPrivateRoute('POST', '/auth/sign-out', ({ token }) => {
    emailsByToken.delete(token);
    return createEmptyResponse();
  });

  addPrivateRoute('DELETE', '/account', ({ email }) => {
    emailsByToken.forEach(
      (tokenEmail, token) => tokenEmail === email && emailsByToken.delete(token),
    );
    userIdsByEmail.delete(email);
    backupsByEmail.delete(email);
    return createEmptyResponse();
  });

  addPrivateRoute('PUT', '/backup', ({ email, headers, body }) =>
    isPreconditionFailed(headers, backupsByEmail.get(email))
      ? createErrorResponse(412, 'backup_changed')
      : createJsonResponse(storeBackup(email, uploadSchema.parse(body))),
  );
  addBackupQuery('/backup', createJsonResponse);
  addBackupQuery('/backup/meta', blob => createJsonResponse(buildMeta(blob)));

  return {
    sentMails,
    emailsByToken,
    backupsByEmail,
    getLatestCode: () => sentMails.at(-1)!.code,
    storeBackup,
  };
}
