import { normalizeText } from '../../domain/song/normalizeText';

export interface FakeSong {
  /** Letters and digits only. */
  id: string;
  title: string;
  artists: string[];
  durationS: number;
  isrc?: string | null;
  album?: string;
  explicit?: boolean;
  previewUrl?: string | null;
}

/** The songs of a fake service. A search returns, in catalogue order, those that contain every word. */
export class FakeCatalog {
  private readonly songsById = new Map<string, FakeSong>();
  private readonly songsByWord = new Map<string, Set<FakeSong>>();

  addSongs(songs: FakeSong[]): void {
    for (const song of songs) {
      this.songsById.set(song.id, song);
      for (const word of [song.title, ...song.artists].flatMap(splitWords)) {
        this.songsByWord.set(
          word,
          (this.songsByWord.get(word) ?? new Set<FakeSong>()).add(song),
        );
      }
    }
  }

  findByIds(ids: string[]): FakeSong[] {
    return ids.flatMap(id => this.songsById.get(id) ?? []);
  }

  findByIsrc(isrc: string): FakeSong[] {
    return [...this.songsById.values()].filter(song => song.isrc === isrc);
  }

  searchSongs(text: string, limit: number): FakeSong[] {
    const [smallestSet, ...otherSets] = splitWords(text)
      .map(word => this.songsByWord.get(word) ?? new Set<FakeSong>())
      .sort((first, second) => first.size - second.size);
    return [...smallestSet]
      .filter(song => otherSets.every(songs => songs.has(song)))
      .slice(0, limit);
  }
}

function splitWords(text: string): string[] {
  return normalizeText(text).split(' ');
}
