import { z } from 'zod';
import { MemoryStore } from '../test/fakes/MemoryStore';
import { StoredValue } from './StoredValue';

function readStoredText(text) {
  const keyValueStore = new MemoryStore();
  keyValueStore.setString('bpm', text);
  return new StoredValue(keyValueStore, 'bpm', z.int()).readValue();
}

it('reads format version 1', () => {
  expect(readStoredText('{"version":1,"value":160}')).toBe(160);
});

it.each([
  '{"version":1,"val',
  '{"version":1,"value":"fast"}',
  '{"version":2,"value":160}',
])('returns null for %s', text => {
  expect(readStoredText(text)).toBeNull();
});
