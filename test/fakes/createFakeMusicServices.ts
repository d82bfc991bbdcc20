import { FakeAudioAnalyzer } from './FakeAudioAnalyzer';
import { FakeMusicFiles } from './FakeMusicFiles';

export function createFakeMusicServices() {
  const values = new Map<string, string>();
  return {
    audioAnalyzer: new FakeAudioAnalyzer(),
    musicFiles: new FakeMusicFiles(),
    musicStorage: {
      getString: async (key: string) => values.get(key),
      async setString(key: string, value: string) {
        values.set(key, value);
      },
      async removeKey(key: string) {
        values.delete(key);
      },
    },
  };
}
