import type { Tuning } from '../../model/tuning';

/** The songs that a playlist draws from. `catalog` includes the account's uploads. */
export type MusicSource = 'catalog' | 'device' | 'liked' | 'uploads';

type SourceFields = Pick<
  Tuning,
  'deviceSongsOnly' | 'likedSongsOnly' | 'privateSongsOnly'
>;

export function getMusicSource(tuning: SourceFields): MusicSource {
  if (tuning.deviceSongsOnly) {
    return 'device';
  }
  if (tuning.privateSongsOnly) {
    return 'uploads';
  }
  return tuning.likedSongsOnly ? 'liked' : 'catalog';
}

export function createSourceFields(source: MusicSource): SourceFields {
  return {
    deviceSongsOnly: source === 'device',
    likedSongsOnly: source === 'liked',
    privateSongsOnly: source === 'uploads',
  };
}

export function usesOwnMusic(tuning: SourceFields): boolean {
  return tuning.deviceSongsOnly || tuning.privateSongsOnly;
}
