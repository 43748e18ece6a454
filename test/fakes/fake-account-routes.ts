import { randomUUID } from 'node:crypto';

import type { BackupBlob, BackupMeta, Credentials } from '../../src/api/generated/types.gen';
import { zBackupBlob, zCodeRequest, zCodeSubmission } from '../../src/api/generated/zod.gen';
import type { FavoritesCollection } from '../../src/favorites/collection';
import { createErrorResponse, createJsonResponse, type FakeApi } from './fake-api';

const FIRST_CODE = 100_001;
const uploadSchema = zBackupBlob.pick({ version: true, folders: true, favorites: true });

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
  storeBackup(email: string, collection: FavoritesCollection, version?: number): BackupMeta;
}

function buildMeta({ version, createdAt, sizeBytes, folders, favorites }: BackupBlob): BackupMeta {
  return { version, createdAt, sizeBytes, folders: folders.length, favorites: favorites.length };
}

function createEmptyResponse(): Response {
  return new Response(null, { status: 204 });
}

/** Adds the sign-in, account and backup routes. */
export function addFakeAccountRoutes(api: FakeApi): FakeAccounts {
  const sentMails: SentMail[] = [];
  const codesByEmail = new Map<string, string>();
  const userIdsByEmail = new Map<string, string>();
  const emailsByToken = new Map<string, string>();
  const backupsByEmail = new Map<string, BackupBlob>();
  let backupCount = 0;

  function getOrCreateUserId(email: string): string {
    const userId = userIdsByEmail.get(email) ?? randomUUID();
    userIdsByEmail.set(email, userId);
    return userId;
  }

  function storeBackup(email: string, collection: FavoritesCollection, version = 1): BackupMeta {
    backupCount += 1;
    const blob = {
      ...collection,
      version,
      userId: getOrCreateUserId(email),
      // The offset keeps timestamps distinct under fake timers.
      createdAt: new Date(Date.now() + backupCount).toISOString(),
      sizeBytes: Buffer.byteLength(JSON.stringify(collection)),
    };
    backupsByEmail.set(email, blob);
    return buildMeta(blob);
  }

  function addPrivateRoute(
    method: Parameters<FakeApi['addRoute']>[0],
    path: string,
    handleRequest: (request: { email: string; token: string; body: unknown }) => Response,
  ): void {
    api.addRoute(method, path, ({ headers, body }) => {
      const token = headers.get('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
      const email = emailsByToken.get(token);
      return email
        ? handleRequest({ email, token, body })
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
    const { email } = zCodeRequest.parse(body);
    const code = String(FIRST_CODE + sentMails.length);
    codesByEmail.set(email, code);
    sentMails.push({ email, code, language: headers.get('Accept-Language') });
    return createEmptyResponse();
  });

  api.addRoute('POST', '/auth/verify', ({ body }) => {
    const { email, code } = zCodeSubmission.parse(body);
    if (codesByEmail.get(email) !== code) {
      return createErrorResponse(401, 'invalid_code');
    }
    const token = randomUUID();
    codesByEmail.delete(email);
    emailsByToken.set(token, email);
    return createJsonResponse<Credentials>({ token, userId: getOrCreateUserId(email) });
  });

  addPrivateRoute('POST', '/auth/sign-out', ({ token }) => {
    emailsByToken.delete(token);
    return createEmptyResponse();
  });

  addPrivateRoute('DELETE', '/account', ({ email, token }) => {
    emailsByToken.delete(token);
    userIdsByEmail.delete(email);
    backupsByEmail.delete(email);
    return createEmptyResponse();
  });

  addPrivateRoute('PUT', '/backup', ({ email, body }) =>
    createJsonResponse(storeBackup(email, uploadSchema.parse(body))),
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
