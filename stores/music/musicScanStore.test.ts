import { createSongFile } from '../../test/audio/songFile';
import { createMusicDevice } from '../../test/music/createMusicDevice';

const OVERPASS = createSongFile({ title: 'Overpass', artist: 'Low Gears' });
const TIDEWATER = createSongFile({ title: 'Tidewater', durationS: 200 });

let device: ReturnType<typeof createMusicDevice>;
beforeEach(() => {
  device = createMusicDevice();
});

describe('addPickedFiles', () => {
  it('adds each file under its tags', async () => {
    await device.pickFiles({ '01.wav': OVERPASS });

    expect(device.listSongs()).toMatchObject([
      { title: 'Overpass', artist: 'Low Gears', durationS: 180 },
    ]);
  });

  it('keeps one copy of a file that is picked twice', async () => {
    await device.pickFiles({ '01.wav': OVERPASS });

    const result = await device.pickFiles({ 'again.wav': OVERPASS });

    expect(result).toMatchObject({ addedCount: 0, duplicateCount: 1 });
    expect(device.services.musicFiles.copies.size).toBe(1);
  });

  it('counts the files that a full disk rejects', async () => {
    device.services.musicFiles.isStorageFull = true;

    const result = await device.pickFiles({ '01.wav': OVERPASS });

    expect(result).toMatchObject({ addedCount: 0, failedCount: 1 });
  });

  it('recovers a copy whose song could not be stored', async () => {
    vi.spyOn(
      device.services.musicStorage,
      'updateString',
    ).mockRejectedValueOnce(new Error('QuotaExceededError'));
    await device.pickFiles({ '01.wav': OVERPASS });

    const restarted = createMusicDevice(device.services);
    await restarted.musicScan.getState().rescanFiles();

    expect(restarted.listSongs()).toMatchObject([{ title: 'Overpass' }]);
  });

  it('restores a missing song from a picked copy', async () => {
    await device.scanFiles({ 'Music/01.wav': OVERPASS });
    await device.scanFiles({});

    await device.pickFiles({ '01.wav': OVERPASS });

    expect(device.listSongs()).toMatchObject([{ problem: null }]);
  });
});

describe('a second scan', () => {
  let songId: string;
  beforeEach(async () => {
    await device.scanFiles({ 'Music/01.wav': OVERPASS });
    songId = device.listSongs()[0].id;
    await device.deviceMusic.getState().correctSong(songId, { bpm: 85 });
  });

  it('reads only the new files', async () => {
    const openFile = vi.spyOn(device.services.musicFiles, 'openFile');

    await device.scanFiles({
      'Music/01.wav': OVERPASS,
      'Music/02.wav': TIDEWATER,
    });

    expect(openFile.mock.calls).toMatchObject([[{ name: '02.wav' }]]);
  });

  it('keeps the id and the tempo of a moved file', async () => {
    await device.scanFiles({ 'Music/Album/renamed.wav': OVERPASS });

    expect(device.listSongs()).toMatchObject([
      { id: songId, bpm: 85, file: { path: 'Music/Album/renamed.wav' } },
    ]);
  });

  it('keeps the id and the tempo of a retagged file', async () => {
    await device.scanFiles({
      'Music/01.wav': createSongFile({ title: 'Overpass (Remastered)' }),
    });

    expect(device.listSongs()).toMatchObject([
      { id: songId, bpm: 85, title: 'Overpass (Remastered)' },
    ]);
  });

  it('keeps the id of a retagged file that is deleted and restored', async () => {
    const files = {
      'Music/01.wav': createSongFile({ title: 'Retagged song' }),
    };
    await device.scanFiles(files);
    await device.scanFiles({});

    await device.scanFiles(files);

    expect(device.listSongs()).toMatchObject([{ id: songId, problem: null }]);
  });

  it('treats another recording at the same path as a new song', async () => {
    const result = await device.scanFiles({ 'Music/01.wav': TIDEWATER });

    expect(result).toMatchObject({ addedCount: 1, missingCount: 1 });
  });

  it('marks a song whose file is missing', async () => {
    await device.scanFiles({});

    expect(device.listSongs()).toMatchObject([{ problem: 'missing' }]);
  });

  it('restores a song whose file is restored', async () => {
    await device.scanFiles({});

    await device.scanFiles({ 'Music/01.wav': OVERPASS });

    expect(device.listSongs()).toMatchObject([{ problem: null, bpm: 85 }]);
  });
});

describe.each([
  ['Overpass', 'Tidewater', OVERPASS, TIDEWATER],
  ['Tidewater', 'Overpass', TIDEWATER, OVERPASS],
])(
  'a path that held %s and then %s',
  (firstTitle, _secondTitle, firstFile, secondFile) => {
    const listPlayableSongs = () =>
      device.listSongs().filter(({ problem }) => problem === null);

    beforeEach(async () => {
      await device.scanFiles({ 'Music/01.wav': firstFile });
      await device.scanFiles({ 'Music/01.wav': secondFile });
    });

    it('has no playable song after the file is deleted', async () => {
      await device.scanFiles({});

      expect(listPlayableSongs()).toEqual([]);
    });

    it('has only the first song after its file is restored', async () => {
      await device.scanFiles({ 'Music/01.wav': firstFile });

      expect(listPlayableSongs()).toMatchObject([{ title: firstTitle }]);
    });
  },
);

describe('a song with two files', () => {
  beforeEach(async () => {
    await device.scanFiles({
      'Music/01.wav': OVERPASS,
      'Download/01.wav': OVERPASS,
    });
  });

  it('is listed once', () => {
    expect(device.listSongs()).toHaveLength(1);
  });

  it('has neither file read by a rescan after a restart', async () => {
    const openFile = vi.spyOn(device.services.musicFiles, 'openFile');

    await createMusicDevice(device.services).musicScan.getState().rescanFiles();

    expect(openFile).not.toHaveBeenCalled();
  });

  it('uses the second file after the first is deleted', async () => {
    await device.scanFiles({ 'Download/01.wav': OVERPASS });

    expect(device.listSongs()).toMatchObject([
      { problem: null, file: { path: 'Download/01.wav' } },
    ]);
  });

  it('does not hide another recording that replaces the second file', async () => {
    const result = await device.scanFiles({
      'Music/01.wav': OVERPASS,
      'Download/01.wav': TIDEWATER,
    });

    expect(result).toMatchObject({ addedCount: 1 });
  });
});

describe('scanDevice', () => {
  it('retries a file that failed to decode', async () => {
    vi.spyOn(
      device.services.audioAnalyzer,
      'decodeAudio',
    ).mockRejectedValueOnce(new Error('Out of memory'));
    await device.scanFiles({ 'Music/01.wav': OVERPASS });

    await device.scanFiles({ 'Music/01.wav': OVERPASS });

    expect(device.listSongs()).toMatchObject([{ problem: null, bpm: 170 }]);
  });
});

describe('the music permission', () => {
  it('is reported when it is denied', async () => {
    device.services.permissionService.requestPermission.mockResolvedValue(
      'denied',
    );

    await device.scanFiles({ 'Music/01.wav': OVERPASS });

    expect(device.musicScan.getState().isPermissionDenied).toBe(true);
    expect(device.listSongs()).toEqual([]);
  });

  it('is not requested by a rescan before the first scan', async () => {
    await device.musicScan.getState().rescanFiles();

    expect(
      device.services.permissionService.requestPermission,
    ).not.toHaveBeenCalled();
  });

  it('is not needed for the iOS documents directory', async () => {
    const { musicFiles } = device.services;
    musicFiles.scanLocation = 'documents';
    musicFiles.ownFiles.set('01.wav', OVERPASS);

    await device.musicScan.getState().rescanFiles();

    expect(device.listSongs()).toHaveLength(1);
  });
});

describe('the catalogue match', () => {
  beforeEach(() => device.deviceMusic.getState().setAnalysisPaused(true));

  it.each([
    [182, 171],
    [240, null],
  ])('with a duration of %i s gives the tempo %s', async (durationS, bpm) => {
    device.services.api.taste.matchSongs.mockResolvedValue([
      { song: { bpm: 171, durationS } },
    ]);

    await device.pickFiles({ '01.wav': OVERPASS });

    expect(device.listSongs()).toMatchObject([{ bpm }]);
  });

  it('sends nothing for a song without an artist tag', async () => {
    await device.pickFiles({
      'voice memo.wav': createSongFile({ title: '', artist: '' }),
    });

    expect(device.services.api.taste.matchSongs).not.toHaveBeenCalled();
  });
});
