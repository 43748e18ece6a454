import { z } from 'zod';

import { parseDocument, serializeDocument } from '../../src/storage/stored-document';

const FORMAT = { schemaVersion: 1, schema: z.array(z.string()) };

it('parses what it serialized', () => {
  const text = serializeDocument(FORMAT, ['밤편지']);

  expect(parseDocument(FORMAT, text)).toEqual({ status: 'valid', value: ['밤편지'] });
});

it('reports an absent value as missing', () => {
  expect(parseDocument(FORMAT, null)).toEqual({ status: 'missing' });
});

it('reports a later schemaVersion as newer', () => {
  expect(parseDocument(FORMAT, '{"schemaVersion":2,"value":{}}')).toEqual({ status: 'newer' });
});

it('applies each migration from the stored version in order', () => {
  const migrations = { 1: (title: string) => title.trim(), 2: (title: string) => [title] };
  const format = { ...FORMAT, schemaVersion: 3, migrations };

  const document = parseDocument(format, '{"schemaVersion":1,"value":" 밤편지 "}');

  expect(document).toEqual({ status: 'valid', value: ['밤편지'] });
});

it.each([
  ['truncated JSON', '{"schemaVersion":1,"val'],
  ['an older version without a migration', '{"schemaVersion":0,"value":[]}'],
  ['a value of another type', '{"schemaVersion":1,"value":[1]}'],
])('reports %s as invalid', (_description, text) => {
  expect(parseDocument(FORMAT, text).status).toBe('invalid');
});
