import { FakeAudioAnalyzer } from './FakeAudioAnalyzer';
import { FakeMusicFiles } from './FakeMusicFiles';
import { MemoryMusicStorage } from './MemoryMusicStorage';

export function createFakeMusicServices() {
  return {
    audioAnalyzer: new FakeAudioAnalyzer(),
    musicFiles: new FakeMusicFiles(),
    musicStorage: new MemoryMusicStorage(),
  };
}
