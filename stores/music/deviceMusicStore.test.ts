import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';
import { waitForTimeout } from '../../domain/waitForTimeout';
import { createSongFile } from '../../test/audio/songFile';
import { createIndexedUuid } from '../../test/factories/song';
import { createMusicDevice } from '../../test/music/createMusicDevice';

const FILES = {
  '01.wav': createSongFile({ title: 'Overpass', artist: 'The Low Gears' }),
};

let device: ReturnType<typeof createMusicDevice>;
const getState = () => device.deviceMusic.getState();
beforeEach(() => {
  device = createMusicDevice();
});
afterEach(() => {
  vi.useRealTimers();
});

describe('launch', () => {
  it('reads nothing of the library', async () => {
    await device.pickFiles(FILES);
    const getString = vi.spyOn(device.services.musicStorage, 'getString');

    createMusicDevice(device.services);

    expect(getString).not.toHaveBeenCalled();
  });

  it('resumes an interrupted analysis', async () => {
    vi.spyOn(device.services.audioAnalyzer, 'measureAudio').mockReturnValueOnce(
      new Promise(() => {}),
    );
    await device.pickFiles(FILES);
    vi.useFakeTimers();

    device = createMusicDevice(device.services);
    await vi.runAllTimersAsync();

    expect(device.listSongs()).toMatchObject([{ bpm: 170 }]);
  });

  it('keeps a pause', () => {
    getState().setAnalysisPaused(true);

    device = createMusicDevice(device.services);

    expect(getState().analysis.status).toBe('paused');
  });
});

describe('the analysis', () => {
  it('measures only an excerpt of a new song', async () => {
    await device.pickFiles(FILES);

    expect(device.services.audioAnalyzer.measuredDurationsS).toEqual([30]);
  });

  it('leaves a song at its tagged tempo during a pause', async () => {
    getState().setAnalysisPaused(true);

    await device.pickFiles({ '01.wav': createSongFile({ taggedBpm: 120 }) });

    expect(device.listSongs()).toMatchObject([{ bpm: 120, bpmSource: 'tag' }]);
  });

  it('continues after a pause', async () => {
    getState().setAnalysisPaused(true);
    await device.pickFiles(FILES);

    getState().setAnalysisPaused(false);
    await waitForTimeout(0);

    expect(device.listSongs()).toMatchObject([{ bpm: 170 }]);
  });

  it('marks a file that cannot be decoded, and continues', async () => {
    await device.pickFiles({ 'bad.mp3': Buffer.from('<html>'), ...FILES });

    expect(device.listSongs()).toMatchObject([
      { bpm: 170 },
      { title: 'bad', problem: 'damaged' },
    ]);
  });

  it('marks a file that decodes to over ten minutes', async () => {
    vi.spyOn(device.services.audioAnalyzer, 'decodeAudio').mockResolvedValue([
      new Float32Array(601 * ANALYSIS_SAMPLE_RATE_HZ),
    ]);

    await device.pickFiles(FILES);

    expect(device.listSongs()).toMatchObject([{ problem: 'tooLong' }]);
  });

  it('marks no song when its thread fails', async () => {
    vi.spyOn(device.services.audioAnalyzer, 'measureAudio').mockRejectedValue(
      new Error('The worker script did not load'),
    );

    await device.pickFiles(FILES);

    expect(getState()).toMatchObject({
      analysis: { status: 'failed' },
      songs: [{ problem: null, measurement: null }],
    });
  });
});

describe('loadBeats', () => {
  it('returns every beat of the song', async () => {
    await device.pickFiles(FILES);

    const beats = await getState().loadBeats(device.listSongs()[0].id);

    expect(beats?.beatTimesS).toHaveLength(3 * 170);
  });

  it('measures the whole song once', async () => {
    await device.pickFiles(FILES);
    const [{ id }] = device.listSongs();
    await Promise.all([getState().loadBeats(id), getState().loadBeats(id)]);

    device = createMusicDevice(device.services);
    await getState().loadBeats(id);

    expect(device.services.audioAnalyzer.measuredDurationsS).toEqual([30, 180]);
  });
});

describe('findSong', () => {
  const catalogTrack = {
    songId: createIndexedUuid(1),
    title: 'Overpass - 2011 Remaster',
    artist: 'Low Gears',
    durationS: 182,
  };
  beforeEach(async () => {
    await device.pickFiles(FILES);
  });

  it('finds the file of a catalogue track', () => {
    expect(getState().findSong(catalogTrack)?.title).toBe('Overpass');
  });

  it('ignores a recording of another length', () => {
    expect(getState().findSong({ ...catalogTrack, durationS: 240 })).toBeNull();
  });

  it('ignores another version', () => {
    const liveTrack = { ...catalogTrack, title: 'Overpass (Live)' };

    expect(getState().findSong(liveTrack)).toBeNull();
  });
});

describe('readAudio', () => {
  it('marks a song whose file is missing', async () => {
    await device.scanFiles(FILES);
    device.services.musicFiles.ownFiles.clear();

    await expect(
      getState().readAudio(device.listSongs()[0].id),
    ).rejects.toThrow('No file exists');
    expect(device.listSongs()).toMatchObject([{ problem: 'missing' }]);
  });
});

describe('correctSong', () => {
  it('does not show a correction that could not be stored', async () => {
    await device.pickFiles(FILES);
    vi.spyOn(device.services.musicStorage, 'updateString').mockRejectedValue(
      new Error('QuotaExceededError'),
    );

    await expect(
      getState().correctSong(device.listSongs()[0].id, { bpm: 85 }),
    ).rejects.toThrow('QuotaExceededError');
    expect(device.listSongs()).toMatchObject([{ bpm: 170 }]);
  });
});

describe('removeSongs', () => {
  it("deletes the app's copy", async () => {
    await device.pickFiles(FILES);

    await getState().removeSongs(device.listSongs());

    expect(device.services.musicFiles.copies.size).toBe(0);
  });

  it("never deletes the user's own file", async () => {
    await device.scanFiles(FILES);
    const deleteCopy = vi.spyOn(device.services.musicFiles, 'deleteCopy');

    await getState().removeSongs(device.listSongs());

    expect(deleteCopy).not.toHaveBeenCalled();
  });
});
