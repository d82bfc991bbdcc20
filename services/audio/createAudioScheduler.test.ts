import { waitForTimeout } from '../../domain/waitForTimeout';
import { createAudioScheduler } from './createAudioScheduler';

let decodes;
let scheduler;

beforeEach(() => {
  decodes = [];
  const decodeAudio = audio =>
    new Promise((resolve, reject) => decodes.push({ audio, resolve, reject }));
  scheduler = createAudioScheduler(() => ({ decodeAudio }), {});
});

async function listStartedDecodes() {
  await waitForTimeout(0);
  return decodes.map(({ audio }) => audio);
}

describe('decodeClip', () => {
  it('runs one decode at a time', async () => {
    scheduler.decodeClip('A');
    scheduler.decodeClip('B');

    expect(await listStartedDecodes()).toEqual(['A']);
  });

  it('omits a waiting decode whose signal has aborted', async () => {
    const controller = new AbortController();
    scheduler.decodeClip('A');
    scheduler.decodeClip('B', controller.signal).catch(() => {});
    scheduler.decodeClip('C');
    await listStartedDecodes();

    controller.abort();
    decodes[0].resolve({ duration: 1 });

    expect(await listStartedDecodes()).toEqual(['A', 'C']);
  });

  it('continues after a decode that fails', async () => {
    scheduler.decodeClip('A').catch(() => {});
    scheduler.decodeClip('B');
    await listStartedDecodes();

    decodes[0].reject(new Error('Invalid file'));

    expect(await listStartedDecodes()).toEqual(['A', 'B']);
  });
});
