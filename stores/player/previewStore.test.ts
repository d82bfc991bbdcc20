import { createRecordingRequest } from '../../test/player/createRecordingRequest';
import { createTestPlayer } from '../../test/player/createTestPlayer';

const COUNTDOWN = [0, 1, 2].map(timeS => ({
  timeS,
  frequencyHz: 660,
  durationS: 0.1,
}));

let player;
let audio;
let preview;

beforeEach(() => {
  player = createTestPlayer();
  audio = player.audio;
  preview = player.preview.getState();
});

describe('a preview', () => {
  it('replaces another preview', async () => {
    await preview.playPreview(createRecordingRequest('/X'));

    await preview.playPreview(createRecordingRequest('/Y'));

    expect(audio.getAudibleUrls()).toEqual(['/Y']);
  });

  it('does not start when it was replaced during its download', async () => {
    const finishDownload = audio.delayDownload('/X');
    const replacedPreview = preview.playPreview(createRecordingRequest('/X'));
    await preview.playPreview(createRecordingRequest('/Y'));

    finishDownload();
    await replacedPreview;

    expect(audio.getAudibleUrls()).toEqual(['/Y']);
  });

  it('pauses Listen', async () => {
    await player.playPlaylist(5);

    await preview.playPreview(createRecordingRequest('/X'));

    expect(audio.getAudibleUrls()).toEqual(['/X']);
  });

  it('stops when Listen resumes', async () => {
    await player.playPlaylist(5);
    await preview.playPreview(createRecordingRequest('/X'));

    player.getState().resumePlayback();
    await audio.advanceClock(1);

    expect(audio.getAudibleUrls()).toEqual(['/A']);
  });

  it('stops when the headphones are disconnected', async () => {
    await preview.playPreview(createRecordingRequest('/X'));

    audio.emitEvent({ type: 'outputDisconnected' });

    expect(audio.getAudibleUrls()).toEqual([]);
  });

  it('clears its song at its end', async () => {
    await preview.playPreview(createRecordingRequest('/X'));

    await audio.advanceClock(31);

    expect(player.preview.getState().songId).toBeNull();
  });

  it('rejects when it cannot be decoded', async () => {
    audio.failingUrls.add('/X');

    await expect(
      preview.playPreview(createRecordingRequest('/X')),
    ).rejects.toThrow('decode');
  });
});

describe('tones', () => {
  it('keep their spacing', async () => {
    await preview.playTones(COUNTDOWN);

    expect(audio.tones[2].timeS - audio.tones[0].timeS).toBeCloseTo(2);
  });

  it('release the audio session after the last one', async () => {
    await preview.playTones(COUNTDOWN);

    await audio.advanceClock(3);

    expect(audio.sessionState).toBe('released');
  });

  it('are omitted when the system rejects the output', async () => {
    vi.spyOn(audio, 'activateSession').mockRejectedValue(new Error('Busy'));

    await preview.playTones(COUNTDOWN);

    expect(audio.tones).toEqual([]);
  });
});

describe('an audition', () => {
  const AUDITION = { bpm: 60, offsetS: 9, durationS: 3, tones: COUNTDOWN };

  it('starts the music at its offset with the first tone', async () => {
    await preview.playAudition(AUDITION, audio.decodeClip());

    expect(audio.clips).toMatchObject([
      { offsetS: 9, startTimeS: audio.tones[0].timeS },
    ]);
  });

  it('plays the tones alone without a clip', async () => {
    await preview.playAudition(AUDITION, Promise.resolve(null));

    expect(audio.tones).toHaveLength(3);
  });

  it('clears its tempo at its end', async () => {
    await preview.playAudition(AUDITION, audio.decodeClip());

    await audio.advanceClock(4);

    expect(player.preview.getState().auditionBpm).toBeNull();
  });
});

it('releaseAudio frees the session that Listen holds', async () => {
  await player.playPlaylist(5);

  await player.releaseAudio();

  expect(audio.sessionState).toBe('released');
});
