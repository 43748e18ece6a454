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

it.each([
  ['truncated JSON', '{"schemaVersion":1,"val'],
  ['another schemaVersion', '{"schemaVersion":2,"value":[]}'],
  ['a value of another type', '{"schemaVersion":1,"value":[1]}'],
])('reports %s as invalid', (_description, text) => {
  expect(parseDocument(FORMAT, text).status).toBe('invalid');
});
