import { calculateSum } from '../math/statistics';
import { LABEL_KINDS, type LabelKind, type SongLabels } from './songLabels';

/** The weight of a label that every song has. A playlist often holds songs from outside its genre. */
const WEIGHT_BY_KIND: Record<LabelKind, number> = {
  song: 0.8,
  artist: 1,
  category: 1,
  playlist: 0.65,
};
/** Counts as this many more songs without the label, so that one playlist entry has little effect. */
const PRIOR_SONG_COUNT_BY_KIND: Record<LabelKind, number> = {
  song: 0.2,
  artist: 0.2,
  category: 0.2,
  playlist: 1,
};
/** The labels of a collaboration may describe another of its artists. */
const MAIN_ARTIST_FRACTION = 0.5;
const GUEST_ARTIST_FRACTION = 0.1;

export interface LabelledSong {
  artistIds: string[];
  labels: SongLabels;
}

export interface WeightedLabel {
  kind: LabelKind;
  label: string;
  /** Above 0 and below 1. */
  weight: number;
}

/** Weighs each label by its frequency among those `songs` of `artistId` that have labels of its kind. */
export function weighLabels(
  artistId: string,
  songs: LabelledSong[],
): WeightedLabel[] {
  return LABEL_KINDS.flatMap(kind => {
    const labelledSongs = songs.filter(song => song.labels[kind]);
    const fractions = labelledSongs.map(song =>
      getArtistFraction(artistId, song),
    );
    const totalSongCount =
      calculateSum(fractions) + PRIOR_SONG_COUNT_BY_KIND[kind];
    const songCountByLabel = new Map<string, number>();
    for (const [index, song] of labelledSongs.entries()) {
      for (const label of song.labels[kind] ?? []) {
        songCountByLabel.set(
          label,
          (songCountByLabel.get(label) ?? 0) + fractions[index],
        );
      }
    }
    return [...songCountByLabel].map(([label, songCount]) => ({
      kind,
      label,
      weight: (WEIGHT_BY_KIND[kind] * songCount) / totalSongCount,
    }));
  });
}

function getArtistFraction(
  artistId: string,
  { artistIds }: LabelledSong,
): number {
  if (artistIds.length <= 1) {
    return 1;
  }
  return artistIds[0] === artistId
    ? MAIN_ARTIST_FRACTION
    : GUEST_ARTIST_FRACTION;
}
