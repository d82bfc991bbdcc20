import { createChunkedSource } from './createChunkedSource';

/** At one frame per second, a chunk has two frames. */
const SAMPLE_RATE_HZ = 1;

let context;
let source;
let enqueuedChannels;

function createBuffer(channels) {
  return {
    numberOfChannels: channels.length,
    length: channels[0].length,
    sampleRate: SAMPLE_RATE_HZ,
    getChannelData: index => channels[index],
  };
}

/** The left channel is 1, 2, 3… and the right is its negation. */
function createChain({ durationS = 100, rate = 1 } = {}) {
  const left = new Float32Array(durationS).map((_, index) => index + 1);
  const buffer = createBuffer([left, left.map(sample => -sample)]);
  return createChunkedSource(context, buffer, rate);
}

beforeEach(() => {
  enqueuedChannels = [[], []];
  source = {
    playbackRate: {},
    start: jest.fn(),
    stop: jest.fn(),
    enqueueBuffer: chunk =>
      enqueuedChannels.forEach((samples, index) =>
        samples.push(...chunk.getChannelData(index)),
      ),
  };
  context = {
    createBufferQueueSource: jest.fn(() => source),
    createBuffer: (channelCount, length) =>
      createBuffer(
        Array.from({ length: channelCount }, () => new Float32Array(length)),
      ),
  };
});

describe('createChunkedSource', () => {
  it.each([
    { rate: 1, pitchCorrection: false },
    { rate: 1.02, pitchCorrection: true },
  ])(
    'sets pitchCorrection to $pitchCorrection at a rate of $rate',
    ({ rate, pitchCorrection }) => {
      createChain({ rate });

      expect(context.createBufferQueueSource).toHaveBeenCalledWith({
        pitchCorrection,
      });
    },
  );

  it('enqueues only 16 s of a long song', () => {
    createChain().startSource(0, 0, 100);

    expect(enqueuedChannels[0]).toHaveLength(16 * SAMPLE_RATE_HZ);
  });

  it('starts each channel at the offset', () => {
    createChain().startSource(0, 40, 100);

    expect(enqueuedChannels.map(samples => samples[0])).toEqual([41, -41]);
  });

  it('enqueues the following frames when a chunk ends', () => {
    createChain().startSource(0, 0, 100);

    source.onBufferEnded();

    expect(enqueuedChannels[0].slice(-3)).toEqual([16, 17, 18]);
  });

  it('enqueues silence after the last frame', () => {
    createChain({ durationS: 3 }).startSource(0, 0, 3);

    expect(enqueuedChannels[0].slice(0, 6)).toEqual([1, 2, 3, 0, 0, 0]);
  });

  it('unregisters the listener that references the song on release', () => {
    const chain = createChain();
    chain.startSource(0, 0, 100);

    chain.releaseSource();

    expect(source.onBufferEnded).toBeNull();
  });
});
