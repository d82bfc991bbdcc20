import { randomBytes } from 'node:crypto';
import { createLocalStore } from './localStore';

const QUOTA_LENGTH = 1000;

const store = createLocalStore('app');
let storedValues: Map<string, string>;

beforeEach(() => {
  storedValues = new Map();
  vi.stubGlobal('localStorage', {
    getItem: (key: string) => storedValues.get(key) ?? null,
    setItem(key: string, value: string) {
      if (value.length > QUOTA_LENGTH) {
        throw new Error('QuotaExceededError');
      }
      storedValues.set(key, value);
    },
  });
});

afterEach(() => {
  vi.unstubAllGlobals();
});

it('stores a value within the quota unchanged', () => {
  store.setString('key', '"Café"');

  expect(storedValues.get('app/key')).toBe('"Café"');
});

it('returns a value that fits the quota only when compressed', () => {
  const value = JSON.stringify(Array(QUOTA_LENGTH).fill('Café 夜 🎵'));

  store.setString('key', value);

  expect(store.getString('key')).toBe(value);
});

it('throws when the compressed value exceeds the quota', () => {
  const value = JSON.stringify(randomBytes(2 * QUOTA_LENGTH).toString('hex'));

  expect(() => store.setString('key', value)).toThrow('QuotaExceededError');
});
