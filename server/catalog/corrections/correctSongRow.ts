import { deriveArtistId } from '../../../domain/song/deriveSongIdentity';
import {
  correctTempo,
  type MeasuredTempo,
} from '../../../domain/tempo/correctTempo';
import type { SongsTable } from '../CatalogTables';
import {
  createSongRow,
  getNameFields,
  type CreditedSongRow,
} from '../createSongRow';
import { applyCorrections } from './applyCorrections';
import type { SongCorrection } from './SongCorrection';

/** Adds the fields of `correction`, and those that derive from them, to the corrections of `row`. */
export function correctSongRow(
  row: SongsTable,
  correction: SongCorrection,
  measuredTempo: MeasuredTempo | null,
): CreditedSongRow {
  const { title, artist, excluded, ...values } = correction;
  const renamed = createSongRow({
    ...row,
    title: title ?? row.title,
    artist: artist ?? restoreArtistSeparators(row),
  });
  const corrections: SongsTable['corrections'] = {
    ...row.corrections,
    ...values,
  };
  if (title || artist) {
    Object.assign(corrections, getNameFields(renamed.row));
  }
  if (values.bpm !== undefined) {
    corrections.verified = true;
  }
  if (values.explicit !== undefined) {
    corrections.isRated = true;
  }
  if (excluded !== undefined) {
    corrections.hasExcludedContent = excluded;
  }
  // The beat fields are not corrections, so that a later ingest can measure them.
  const tempo =
    values.bpm === undefined ? {} : correctTempo(measuredTempo, values.bpm);
  return {
    row: applyCorrections({ ...row, ...tempo, corrections }),
    artists: renamed.artists,
  };
}

/** A stored credit has commas both between artists and inside names. The former follow a whole name. */
function restoreArtistSeparators({ artist, artistIds }: SongsTable): string {
  const [firstPart, ...parts] = artist.split(', ');
  const names = [firstPart];
  for (const part of parts) {
    const lastIndex = names.length - 1;
    if (artistIds.includes(deriveArtistId(names[lastIndex]))) {
      names.push(part);
    } else {
      names[lastIndex] += `, ${part}`;
    }
  }
  return names.join(';');
}
