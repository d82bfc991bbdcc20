import { createIndexedUuid } from '../../../test/factories/song';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { writeTemporaryFile } from '../../../test/server/writeTemporaryFile';
import { findDumpFiles } from './findDumpFiles';
import { loadDumps } from './loadDumps';

const testServer = setUpTestServer();
const RHYTHM_HEADER =
  'mbid,submission_offset,bpm,bpm_histogram_first_peak_bpm_mean,bpm_histogram_first_peak_bpm_median,bpm_histogram_second_peak_bpm_mean,bpm_histogram_second_peak_bpm_median,danceability,onset_rate';
const CANONICAL_ID = createIndexedUuid(1);
const REDIRECTED_ID = createIndexedUuid(2);
const OTHER_ID = createIndexedUuid(3);

/** Loads dumps of one song, with a rhythm row for each `[mbid, bpm]`, and returns the stored songs. */
async function loadSubmissions(
  submissions,
  { length = '200400', rhythmHeader = RHYTHM_HEADER } = {},
) {
  const linesByFileName = {
    'acousticbrainz-lowlevel-features-20220623-rhythm.csv': [
      rhythmHeader,
      ...submissions.map(
        ([mbid, bpm], offset) =>
          `${mbid},${offset},${bpm},120,120,133,133,0.99,2.86`,
      ),
    ],
    'canonical_musicbrainz_data.csv': [
      'id,artist_credit_id,artist_mbids,artist_credit_name,release_mbid,release_name,recording_mbid,recording_name,combined_lookup,score',
      `1,1,${OTHER_ID},Tides,${OTHER_ID},Hits,${CANONICAL_ID},Harbor,tidesharbor,100`,
      `2,1,"${OTHER_ID},${OTHER_ID}",Tides,${OTHER_ID},Debut,${CANONICAL_ID},Harbour,tidesharbour,9`,
    ],
    'canonical_recording_redirect.csv': [
      'recording_mbid,canonical_recording_mbid,canonical_release_mbid',
      `${REDIRECTED_ID},${CANONICAL_ID},${OTHER_ID}`,
    ],
    recording: [`1\t${CANONICAL_ID}\t12" Harbour\t1\t${length}\t\t0\t\\N\tf`],
  };
  const filePaths = await Promise.all(
    Object.entries(linesByFileName).map(([fileName, lines]) =>
      writeTemporaryFile(fileName, `${lines.join('\n')}\n`),
    ),
  );
  const { database, databaseUrl } = testServer;
  await loadDumps(database, await findDumpFiles(filePaths), { databaseUrl });
  return database.selectFrom('songs').selectAll().execute();
}

beforeEach(async () => {
  await testServer.database.deleteFrom('songs').execute();
});

describe('loadDumps', () => {
  it('joins the four files into an unverified song, named by the lowest score', async () => {
    expect(await loadSubmissions([[CANONICAL_ID, 120.5]])).toMatchObject([
      {
        recordingId: CANONICAL_ID,
        title: 'Harbour',
        artist: 'Tides',
        bpm: 120.5,
        durationS: 200,
        verified: false,
        isPlaylistEligible: true,
      },
    ]);
  });

  it('takes the median of several submissions', async () => {
    const [song] = await loadSubmissions(
      [180, 90, 91].map(bpm => [CANONICAL_ID, bpm]),
    );

    expect(song.bpm).toBe(91);
  });

  it("prefers the canonical recording's own submissions", async () => {
    const [song] = await loadSubmissions([
      [REDIRECTED_ID, 100],
      [REDIRECTED_ID, 100],
      [CANONICAL_ID, 120],
    ]);

    expect(song.bpm).toBe(120);
  });

  it('uses a redirected recording when the canonical one has no submission', async () => {
    const [song] = await loadSubmissions([[REDIRECTED_ID, 100]]);

    expect(song.bpm).toBe(100);
  });

  it('ignores tempos that are zero, empty or not finite', async () => {
    expect(
      await loadSubmissions(
        [0, '', 'nan', 'inf'].map(bpm => [CANONICAL_ID, bpm]),
      ),
    ).toEqual([]);
  });

  it('keeps a recording without a length out of playlists', async () => {
    const [song] = await loadSubmissions([[CANONICAL_ID, 120]], {
      length: '\\N',
    });

    expect(song.isPlaylistEligible).toBe(false);
  });

  it('names the file and the column of an unexpected header', async () => {
    const rhythmHeader = RHYTHM_HEADER.replace(',bpm,', ',tempo,');

    await expect(loadSubmissions([], { rhythmHeader })).rejects.toThrow(
      /rhythm\.csv.*"tempo"/,
    );
  });
});

describe('findDumpFiles', () => {
  it('names a missing file', async () => {
    const filePath = await writeTemporaryFile('rhythm.csv', RHYTHM_HEADER);

    await expect(findDumpFiles([filePath])).rejects.toThrow(
      'canonical_musicbrainz_data.csv',
    );
  });
});
