import { ImportReport } from '../../server/catalog/import/ImportReport';
import { readSongBatches } from '../../server/catalog/import/readSongBatches';
import { writeTemporaryFile } from './writeTemporaryFile';

export async function readSongRows(
  content,
  options = {},
  fileName = 'songs.csv',
) {
  const filePath = await writeTemporaryFile(fileName, content);
  const report = new ImportReport();
  const rows = [];
  for await (const songs of readSongBatches(filePath, options, report)) {
    rows.push(...songs.map(song => song.row));
  }
  return { rows, notes: report.formatNotes() };
}
