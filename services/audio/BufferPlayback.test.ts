import { SimulatedContext } from '../../test/nativeAudio/SimulatedContext';
import { BufferPlayback } from './BufferPlayback';
import { MusicVolume } from './MusicVolume';

/** Returns how a source with `latencyS` is started at time 10, for a playback from `startTimeS`. */
function getSourceStart(startTimeS, latencyS) {
  const context = new SimulatedContext(() => true);
  context.currentTime = 10;
  const start = {};
  const createSource = () => ({
    output: context.createGain(),
    latencyS,
    startSource: (timeS, offsetS) => Object.assign(start, { timeS, offsetS }),
    releaseSource() {},
  });
  const schedule = { startTimeS, offsetS: 0, rate: 1, fadeInS: 0 };
  new BufferPlayback(
    { context, createSource },
    {},
    schedule,
    1,
    new MusicVolume(),
  ).cancel();
  return start;
}

it("starts early by the time stretcher's latency", () => {
  expect(getSourceStart(11, 0.08)).toEqual({ timeS: 10.92, offsetS: 0 });
});

it('skips what it missed when it starts late', () => {
  const { timeS, offsetS } = getSourceStart(9, 0);

  expect(timeS - offsetS).toBeCloseTo(9);
});
