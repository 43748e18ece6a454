import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const IOS_SOURCE_DIRECTORY = 'ios/Hangok';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the files and directories under `directory` that have one of `extensions`. */
export function listPaths(directory: string, ...extensions: string[]): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => extensions.includes(extname(path)))
    .map(path => join(directory, path));
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

export function assertPathExists(path: string, referrer: string): void {
  assert(existsSync(path), `${referrer} refers to ${path}, which does not exist`);
}

export function assertIncludesAll(
  actual: string | string[],
  expectedItems: string[],
  location: string,
): void {
  const missingItems = expectedItems.filter(item => !actual.includes(item));
  assert(missingItems.length === 0, `Missing from ${location}: ${missingItems.join(', ')}`);
}
