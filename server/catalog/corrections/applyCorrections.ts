import { isPlaylistEligible } from '../../../domain/song/playlistEligibility';
import type { SongsTable } from '../CatalogTables';

/** Returns `row` with its corrections in effect, and with the eligibility that results. */
export function applyCorrections(row: SongsTable): SongsTable {
  const correctedRow = { ...row, ...row.corrections };
  correctedRow.isPlaylistEligible = isPlaylistEligible(correctedRow);
  return correctedRow;
}
