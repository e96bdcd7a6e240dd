import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  parseWatchMessage,
  watchMessageSchema,
  watchReplySchema,
  watchSnapshotSchema,
} from '../../../src/services/watch/watchProtocol';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../fixtures/watch');

const readFixture = (fileName: string) =>
  JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'));

const listFixtures = (prefix: string) =>
  readdirSync(FIXTURE_DIRECTORY).filter(name => name.startsWith(prefix));

describe.each([
  ['message', watchMessageSchema],
  ['reply', watchReplySchema],
  ['snapshot', watchSnapshotSchema],
])('%s fixtures', (prefix, schema) => {
  test.each(listFixtures(prefix))('%s parses without loss', fileName => {
    const fixture = readFixture(fileName);

    expect(schema.parse(fixture)).toEqual(fixture);
  });
});

test.each([
  ['message', watchMessageSchema],
  ['reply', watchReplySchema],
])('every %s kind has a fixture', (prefix, schema) => {
  const fixtureKinds = listFixtures(prefix).map(name => readFixture(name).kind);

  expect(new Set(fixtureKinds)).toEqual(
    new Set(schema.options.map(option => option.shape.kind.value)),
  );
});

test('a message of another version is refused as unsupported', () => {
  const json = JSON.stringify(readFixture('unknown-version.json'));

  expect(parseWatchMessage(json)).toEqual(
    readFixture('reply-error-unsupported-version.json'),
  );
});

test('an unknown field is ignored', () => {
  const json = '{"version":1,"kind":"refresh","batteryLevel":0.5}';

  expect(parseWatchMessage(json)).toEqual({ version: 1, kind: 'refresh' });
});

test.each([
  ['text that is not JSON', '{"version":'],
  ['a missing version', '{"kind":"refresh"}'],
  ['an unknown kind', '{"version":1,"kind":"erase"}'],
  [
    'a latitude out of range',
    JSON.stringify({ ...readFixture('message-detect.json'), lat: 91 }),
  ],
  [
    'a time that no timestamp can hold',
    JSON.stringify({ ...readFixture('message-check.json'), issuedAt: 9e15 }),
  ],
])('%s is refused as invalid', (_description, json) => {
  expect(parseWatchMessage(json)).toEqual(
    readFixture('reply-error-invalid-message.json'),
  );
});
