import fc from 'fast-check';

import { parseRecordList, serializeRecordList } from '../../src/storage/record-list';
import { buildNotes, NOTE_FORMAT } from './note-collection';

const NOTES = buildNotes('a', 'b', 'c');
const TEXT = serializeRecordList(NOTE_FORMAT, NOTES);

it('parses what it serialized', () => {
  expect(parseRecordList(NOTE_FORMAT, TEXT)).toEqual({ status: 'valid', records: NOTES });
});

it('migrates each record of an older version', () => {
  const text = '{"schemaVersion":1,"value":[{"id":"a","body":"Note a"}]}';

  expect(parseRecordList(NOTE_FORMAT, text)).toEqual({ status: 'valid', records: buildNotes('a') });
});

it('omits only the record whose migration throws', () => {
  const text = '{"schemaVersion":1,"value":[null,{"id":"a","body":"Note a"}]}';

  expect(parseRecordList(NOTE_FORMAT, text)).toEqual({
    status: 'damaged',
    records: buildNotes('a'),
  });
});

it.each([
  ['a field of another type', '"Note b"', '7'],
  ['a missing quotation mark', '"Note b"', '"Note b'],
  ['a damaged start', '{"id":"b"', '#"i#":"b"'],
  ['a damaged end', '"Note b"}', '"Note b"#'],
])('omits only the record with %s', (_description, intactText, damagedText) => {
  expect(parseRecordList(NOTE_FORMAT, TEXT.replace(intactText, damagedText))).toEqual({
    status: 'damaged',
    records: buildNotes('a', 'c'),
  });
});

it('keeps the complete records of a truncated text', () => {
  expect(parseRecordList(NOTE_FORMAT, TEXT.slice(0, -6)).records).toEqual(buildNotes('a', 'b'));
});

it('finds the records of a truncated text whatever their strings contain', () => {
  const texts = fc.array(fc.stringOf(fc.constantFrom('{"id":', '}', '"', '\\', ',', '곡')));
  const property = fc.property(texts, noteTexts => {
    const notes = noteTexts.map((text, index) => ({ text, id: String(index) }));

    const { records } = parseRecordList(
      NOTE_FORMAT,
      serializeRecordList(NOTE_FORMAT, notes).slice(0, -1),
    );

    expect(records).toEqual(notes);
  });

  fc.assert(property, { seed: 1 });
});

it.each(['', '{', 'null', '{"schemaVersion":2,"value":{}}'])('reports %j as damaged', text => {
  expect(parseRecordList(NOTE_FORMAT, text)).toEqual({ status: 'damaged', records: [] });
});

it.each(['{"schemaVersion":3,"value":[]}', '{"schemaVersion":3,"value":{"pages":[]}}'])(
  'reports %s as newer',
  text => {
    expect(parseRecordList(NOTE_FORMAT, text).status).toBe('newer');
  },
);
