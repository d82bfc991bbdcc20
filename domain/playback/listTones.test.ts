import fc from 'fast-check';
import { createPlayableTrack, TOUR_SWING } from '../../test/factories/playback';
import { createPlaylist } from '../../test/factories/playlist';
import { createQueue } from './createQueue';
import { listTones, TONE_SOUNDS } from './listTones';
import { planItem } from './planItem';

const SILENT = { isClickOn: false, cues: null };
const CLICK = { isClickOn: true, cues: null };
const CUES = { isClickOn: false, cues: { swing: TOUR_SWING, pauseS: 4 } };

/** A song locked to 120 BPM. */
function createItem(trackOverrides = {}) {
  const tracks = [createPlayableTrack('A', { bpm: 120, ...trackOverrides })];
  const playlist = createPlaylist({ targetBpm: 120, tracks });
  return createQueue(playlist, 'sequence', true)[0];
}

function createAudio(durationS, beats = null) {
  return { durationS, beats };
}

function listTimesS(plan, settings, soundName, endS = 60) {
  return listTones(plan, settings, { startS: 0, endS })
    .filter(tone => tone.frequencyHz === TONE_SOUNDS[soundName].frequencyHz)
    .map(tone => Number(tone.timeS.toFixed(6)));
}

describe('the click', () => {
  it("starts on the song's first beat", () => {
    const plan = planItem(createItem({ firstBeatS: 0.2 }), createAudio(30));

    expect(listTimesS(plan, CLICK, 'click', 1.5)).toEqual([0.2, 0.7, 1.2]);
  });

  it('follows the rate of a locked song', () => {
    const plan = planItem(
      createItem({ bpm: 114, firstBeatS: 0.2 }),
      createAudio(30),
    );

    expect(listTimesS(plan, CLICK, 'click', 1)).toEqual([0.19, 0.69]);
  });

  it('leaves a beat at the very end to the next item', () => {
    const plan = planItem(createItem(), createAudio(30));

    expect(listTimesS(plan, CLICK, 'click').at(-1)).toBe(29.5);
  });

  it('is silent during music when it is off', () => {
    expect(
      listTimesS(planItem(createItem(), createAudio(30)), SILENT, 'click'),
    ).toEqual([]);
  });

  it("continues the song's beat when the audio ends early", () => {
    const item = { ...createItem({ firstBeatS: 0.2 }), hasFixedDuration: true };

    const timesS = listTimesS(
      planItem(item, createAudio(10)),
      SILENT,
      'click',
      11,
    );

    expect(timesS).toEqual([10.2, 10.7]);
  });
});

describe('swing cues', () => {
  it('are spaced by the backswing and the downswing', () => {
    const plan = planItem(createItem(), createAudio(30));

    const timesS = ['takeaway', 'top', 'impact'].map(
      soundName => listTimesS(plan, CUES, soundName)[0],
    );

    expect(timesS).toEqual([4.43, 5.23, 5.5]);
  });

  it('repeat on the first beat after the pause and the swing', () => {
    const plan = planItem(createItem({ firstBeatS: 0.2 }), createAudio(20));

    expect(listTimesS(plan, CUES, 'impact')).toEqual([5.7, 11.2, 16.7]);
  });

  it("put impact on a half-time song's own beat", () => {
    const plan = planItem(
      createItem({ bpm: 60, matchedBpm: 120 }),
      createAudio(20),
    );

    expect(listTimesS(plan, CUES, 'impact')).toEqual([6, 12, 18]);
  });

  it('start no swing that the song would end before', () => {
    const plan = planItem(createItem(), createAudio(10.5));

    expect(listTimesS(plan, CUES, 'takeaway')).toEqual([4.43]);
  });

  it('replace the click when there is no music', () => {
    const plan = planItem(createItem(), null);

    expect(listTones(plan, CUES, { startS: 0, endS: 6 })).toMatchObject([
      TONE_SOUNDS.takeaway,
      TONE_SOUNDS.top,
      TONE_SOUNDS.impact,
    ]);
  });
});

describe('with measured beats', () => {
  function listClickTimesS(trackOverrides, beats, endS) {
    const plan = planItem(createItem(trackOverrides), createAudio(30, beats));
    return listTimesS(plan, CLICK, 'click', endS);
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

    const plan = planItem(item, createAudio(20, { bpm: 60, beatTimesS }));

    expect(listTimesS(plan, CUES, 'impact')).toEqual([6.786, 12.894, 19.074]);
  });
});

it('lists each tone once wherever a range is split', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 110, max: 130 }),
      fc.double({ min: 0, max: 30, noNaN: true }),
      (bpm, splitS) => {
        const plan = planItem(
          createItem({ bpm, firstBeatS: 0.137 }),
          createAudio(30),
        );
        const countTones = (startS, endS) =>
          listTones(plan, { ...CUES, isClickOn: true }, { startS, endS })
            .length;

        expect(countTones(0, splitS) + countTones(splitS, 40)).toBe(
          countTones(0, 40),
        );
      },
    ),
    { seed: 1 },
  );
});
