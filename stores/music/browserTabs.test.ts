import { waitForTimeout } from '../../domain/waitForTimeout';
import { createSongFile } from '../../test/audio/songFile';
import { createDeviceSong } from '../../test/factories/deviceSong';
import { createMusicDevice } from '../../test/music/createMusicDevice';
import { SongTable } from './SongTable';

const FILES = { '01.wav': createSongFile({ title: 'Overpass' }) };

let firstTab, secondTab, services;

beforeEach(async () => {
  firstTab = createMusicDevice();
  services = firstTab.services;
  secondTab = await openTab();
});

async function openTab() {
  const tab = createMusicDevice(services);
  await tab.deviceMusic.getState().loadLibrary();
  return tab;
}

async function deliverChanges() {
  services.musicStorage.emitExternalChanges();
  await waitForTimeout(0);
}

it('keeps the songs that two tabs add to one page', async () => {
  const firstTable = new SongTable(services.musicStorage);
  const secondTable = new SongTable(services.musicStorage);

  await firstTable.addSongs([createDeviceSong({ id: 'aa-1' })]);
  await secondTable.addSongs([createDeviceSong({ id: 'aa-2' })]);

  expect((await openTab()).listSongs()).toHaveLength(2);
});

it('keeps a copy whose song another tab stores during a rescan', async () => {
  const { listCopies } = services.musicFiles;
  vi.spyOn(services.musicFiles, 'listCopies').mockImplementation(async () => {
    await firstTab.pickFiles(FILES);
    await deliverChanges();
    return listCopies();
  });

  await secondTab.musicScan.getState().rescanFiles();

  expect(services.musicFiles.copies.size).toBe(1);
});

it('pauses the analysis in every tab', () => {
  firstTab.deviceMusic.getState().setAnalysisPaused(true);

  services.keyValueStore.emitStorageEvents();

  expect(secondTab.deviceMusic.getState().analysis.status).toBe('paused');
});

describe('a song that both tabs list', () => {
  const correctSong = (tab, correction) =>
    tab.deviceMusic.getState().correctSong(tab.listSongs()[0].id, correction);
  const removeSong = tab =>
    tab.deviceMusic.getState().removeSongs(tab.listSongs());

  beforeEach(async () => {
    await firstTab.pickFiles(FILES);
    await deliverChanges();
  });

  it("shows the other tab's correction", async () => {
    await correctSong(firstTab, { bpm: 85 });

    await deliverChanges();

    expect(secondTab.listSongs()).toMatchObject([{ bpm: 85 }]);
  });

  it('keeps the concurrent corrections of both tabs', async () => {
    await correctSong(firstTab, { bpm: 85 });
    await correctSong(secondTab, { title: 'Underpass' });

    expect((await openTab()).listSongs()).toMatchObject([
      { bpm: 85, title: 'Underpass' },
    ]);
  });

  it('leaves the list when the other tab removes it', async () => {
    await removeSong(firstTab);

    await deliverChanges();

    expect(secondTab.listSongs()).toEqual([]);
  });

  it('stays removed after a concurrent correction', async () => {
    await removeSong(firstTab);
    await correctSong(secondTab, { bpm: 85 });

    expect((await openTab()).listSongs()).toEqual([]);
  });
});
