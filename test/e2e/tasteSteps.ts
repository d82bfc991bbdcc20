import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import type { SongName } from '../../model/library';
import { pickFiles } from './fixtures';

/** Imports `songs` as a CSV file, and waits for the result. */
export async function importSongs(page: Page, songs: SongName[]) {
  await page.goto('/taste/import');
  await pickFiles(page, 'Choose a file', {
    name: 'Liked songs.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(Papa.unparse(songs, { columns: ['title', 'artist'] })),
  });
  await page.getByText('Your music is in').waitFor();
}
