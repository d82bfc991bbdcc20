import fc from 'fast-check';
import { createPlayableTrack, TOUR_SWING } from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createQueue } from './createQueue';
import { listTones, TONE_SOUNDS } from './listTones';
import { planItem } from './planItem';
import { Voice } from './Voice';

const SILENT = { click: 'withoutMusic', cues: null };
const CLICK = { click: 'always', cues: null };
const CUES = { click: 'never', cues: { swing: TOUR_SWING, pauseS: 4 } };

/** A song locked to 120 BPM. */
function createItem(trackOverrides = {}) {
  const tracks = [createPlayableTrack('A', { bpm: 120, ...trackOverrides })];
  const playlist = createPlaylist({ targetBpm: 120, tracks });
  return createQueue(playlist, 'sequence', true)[0];
}

function createAudio(durationS, beats = null) {
  return { levels: { startS: 0, endS: durationS }, beats };
}

/** The voice starts at time 0 and ends with its item. */
function createVoice(item, audio) {
  const plan = planItem(item, audio);
  const voice = new Voice({ url: '/A', plan, offsetS: 0, rate: item.rate }, 0);
  voice.fadeOut = { endTimeS: voice.getTimeS(plan.endS), durationS: 0 };
  return voice;
}

function listTimesS(voice, settings, soundName, endS = 60) {
  return listTones(voice, settings, { startS: 0, endS })
    .filter(tone => tone.frequencyHz === TONE_SOUNDS[soundName].frequencyHz)
    .map(tone => Number(tone.timeS.toFixed(6)));
}

describe('the click', () => {
  it("starts on the song's first beat", () => {
    const voice = createVoice(createItem({ firstBeatS: 0.2 }), createAudio(30));

    expect(listTimesS(voice, CLICK, 'click', 1.5)).toEqual([0.2, 0.7, 1.2]);
  });

  it('follows the rate of a locked song', () => {
    const voice = createVoice(
      createItem({ bpm: 114, firstBeatS: 0.2 }),
      createAudio(30),
    );

    expect(listTimesS(voice, CLICK, 'click', 1)).toEqual([0.19, 0.69]);
  });

  it('leaves a beat at the very end to the next item', () => {
    const voice = createVoice(createItem(), createAudio(30));

    expect(listTimesS(voice, CLICK, 'click').at(-1)).toBe(29.5);
  });

  it('is silent during music when it is off', () => {
    expect(
      listTimesS(createVoice(createItem(), createAudio(30)), SILENT, 'click'),
    ).toEqual([]);
  });

  it("continues the song's beat when the audio ends early", () => {
    const item = { ...createItem({ firstBeatS: 0.2 }), hasFixedDuration: true };

    const timesS = listTimesS(
      createVoice(item, createAudio(10)),
      SILENT,
      'click',
      11,
    );

    expect(timesS).toEqual([10.2, 10.7]);
  });
});

describe('swing cues', () => {
  it('are spaced by the backswing and the downswing', () => {
    const voice = createVoice(createItem(), createAudio(30));

    const timesS = ['takeaway', 'top', 'impact'].map(
      soundName => listTimesS(voice, CUES, soundName)[0],
    );

    expect(timesS).toEqual([4.43, 5.23, 5.5]);
  });

  it('repeat on the first beat after the pause and the swing', () => {
    const voice = createVoice(createItem({ firstBeatS: 0.2 }), createAudio(20));

    expect(listTimesS(voice, CUES, 'impact')).toEqual([5.7, 11.2, 16.7]);
  });

  it("put impact on a half-time song's own beat", () => {
    const voice = createVoice(
      createItem({ bpm: 60, matchedBpm: 120 }),
      createAudio(20),
    );

    expect(listTimesS(voice, CUES, 'impact')).toEqual([6, 12, 18]);
  });

  it('start no swing that the song would end before', () => {
    const voice = createVoice(createItem(), createAudio(10.5));

    expect(listTimesS(voice, CUES, 'takeaway')).toEqual([4.43]);
  });

  it('replace the click when there is no music', () => {
    const voice = createVoice(createItem(), null);

    expect(listTones(voice, CUES, { startS: 0, endS: 6 })).toMatchObject([
      TONE_SOUNDS.takeaway,
      TONE_SOUNDS.top,
      TONE_SOUNDS.impact,
    ]);
  });
});

describe('with measured beats', () => {
  function listClickTimesS(trackOverrides, beats, endS) {
    const voice = createVoice(
      createItem(trackOverrides),
      createAudio(30, beats),
    );
    return listTimesS(voice, CLICK, 'click', endS);
  }

  it('the click follows them at the rate of a locked song', () => {
    const beats = { bpm: 114, beatTimesS: [0.2, 0.7, 1.3] };

    expect(listClickTimesS({ bpm: 114 }, beats, 1.3)).toEqual([
      0.19, 0.665, 1.235,
    ]);
  });

  it('the click divides each beat of a half-time song', () => {
    const beats = { bpm: 60, beatTimesS: [0.2, 1.2, 2.3] };

    expect(listClickTimesS({ bpm: 60, matchedBpm: 120 }, beats, 2.4)).toEqual([
      0.2, 0.7, 1.2, 1.75, 2.3,
    ]);
  });

  it('the click takes every second beat of a double-time song', () => {
    const beats = { bpm: 240, beatTimesS: [0.1, 0.35, 0.62, 0.9, 1.2] };

    expect(listClickTimesS({ bpm: 240, matchedBpm: 120 }, beats, 1.3)).toEqual([
      0.1, 0.62, 1.2,
    ]);
  });

  it('the click fills the time before the first and after the last', () => {
    const beats = { bpm: 120, beatTimesS: [1.2, 1.75] };

    expect(listClickTimesS({}, beats, 2.5)).toEqual([
      0.2, 0.7, 1.2, 1.75, 2.25,
    ]);
  });

  it('the click ignores them at a stated tempo that is unrelated', () => {
    const beats = { bpm: 90, beatTimesS: [0.3, 0.97, 1.63] };

    expect(listClickTimesS({}, beats, 1.2)).toEqual([0, 0.5, 1]);
  });

  it('each impact is on a beat of a half-time song that slows down', () => {
    const beatTimesS = Array.from(
      { length: 28 },
      (_, index) => 0.75 + index + index ** 2 / 1000,
    );
    const item = createItem({ bpm: 60, matchedBpm: 120 });

    const voice = createVoice(item, createAudio(20, { bpm: 60, beatTimesS }));

    expect(listTimesS(voice, CUES, 'impact')).toEqual([6.786, 12.894, 19.074]);
  });
});

it('lists each tone once wherever a range is split', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 110, max: 130 }),
      fc.double({ min: 0, max: 30, noNaN: true }),
      (bpm, splitS) => {
        const voice = createVoice(
          createItem({ bpm, firstBeatS: 0.137 }),
          createAudio(30),
        );
        const countTones = (startS, endS) =>
          listTones(voice, { ...CUES, click: 'always' }, { startS, endS })
            .length;

        expect(countTones(0, splitS) + countTones(splitS, 40)).toBe(
          countTones(0, 40),
        );
      },
    ),
    { seed: 1 },
  );
});
