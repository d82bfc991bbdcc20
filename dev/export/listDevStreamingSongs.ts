import { splitArtistCredit } from '../../domain/song/splitArtistCredit';
import { DEV_SONGS } from '../catalog/devSongs';
import type { FakeSong } from './FakeCatalog';

/** One song in this many exists only as a live version, so that some exports report missing songs. */
const LIVE_ONLY_INTERVAL = 12;

/** The dev catalogue as the fake services list it. `publicUrl` serves its previews. */
export function listDevStreamingSongs(publicUrl: string): FakeSong[] {
  return DEV_SONGS.map((song, index) => ({
    id: `song${index}`,
    title:
      index % LIVE_ONLY_INTERVAL === 0 ? `${song.title} (Live)` : song.title,
    artists: splitArtistCredit(song.artist),
    durationS: song.durationS,
    explicit: song.explicit,
    previewUrl: publicUrl + song.previewUrl,
  }));
}
