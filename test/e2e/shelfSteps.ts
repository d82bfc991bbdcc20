import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { HttpApiClient } from '../../services/api/HttpApiClient';
import { HttpTransport } from '../../services/api/HttpTransport';
import { MemoryTokenStore } from '../fakes/MemoryTokenStore';
import { storePlaylist } from '../sync/serverPlaylists';
import { clickButton, openTab, signIn } from './fixtures';
import type { Backend } from './startBackend';

/** Signs in outside the browser, as another device would. */
export async function connectDevice(
  { url, mailbox }: Backend,
  email = `${randomUUID().slice(0, 8)}@example.com`,
) {
  const api = new HttpApiClient(new HttpTransport(url, new MemoryTokenStore()));
  await api.auth.requestCode(email);
  await api.auth.verifyCode({ email, code: mailbox.getLatestCode(email) });
  return { api, email };
}

export function getPlaylistRows(page: Page) {
  return page.getByRole('button', { name: /, \w+ playlist, / });
}

export async function openShelfWithPlaylist(page: Page, backend: Backend) {
  const { api, email } = await connectDevice(backend);
  await storePlaylist(api, 'Tuesday tempo');
  await signIn(page, backend, email);
  await openTab(page, 'Shelf');
  await getPlaylistRows(page).waitFor();
  return api;
}

export async function openFirstPlaylistMenu(page: Page) {
  await getPlaylistRows(page).first().hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Rename' }).waitFor();
  await page.mouse.up();
}

export async function renameFirstPlaylist(page: Page, title: string) {
  await openFirstPlaylistMenu(page);
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(title);
  await clickButton(page, 'Save name');
}
