import { generateMotion } from '../../dev/golf/generateMotion';
import { createMotionRecorder } from '../../domain/golf/capture/createMotionRecorder';
import { ListenerSet } from '../../services/ListenerSet';
import { CAPTURE_TONES } from './captureTones';
import { SwingCapture } from './SwingCapture';

const SWING = {
  kind: 'full',
  takeawayTimeS: 1,
  backswingS: 0.8,
  downswingS: 0.27,
};

function setUpCapture(method = 'phone', permissionStatus = 'granted') {
  const events = new ListenerSet();
  const stopSource = vi.fn();
  const tonePlayer = { playTones: vi.fn(), stopSound: vi.fn() };
  const requestPermission = vi.fn().mockResolvedValue(permissionStatus);
  const capture = new SwingCapture({
    method,
    tonePlayer,
    permissionService: { requestPermission },
    createRecorder: () => createMotionRecorder('full'),
    source: {
      subscribe: listener =>
        stopSource.mockImplementation(events.subscribe(listener)),
    },
  });
  const getPhase = () => capture.store.getState().phase;
  const emitSamples = (swings = []) =>
    events.emit({
      type: 'samples',
      samples: generateMotion({ swings, endTimeS: 3 }),
    });

  async function advanceUntilPhase(name) {
    for (
      let stepCount = 0;
      stepCount < 100 && getPhase().name !== name;
      stepCount++
    ) {
      await vi.advanceTimersByTimeAsync(250);
      if (getPhase().name === 'connecting') {
        emitSamples();
      }
    }
    expect(getPhase().name).toBe(name);
  }

  async function performSwings(swingCount, swing = SWING) {
    for (let index = 0; index < swingCount; index++) {
      await advanceUntilPhase('recording');
      emitSamples([swing]);
      await vi.advanceTimersByTimeAsync(250);
    }
  }

  capture.activateCapture();
  return {
    capture,
    events,
    stopSource,
    tonePlayer,
    requestPermission,
    getPhase,
    emitSamples,
    advanceUntilPhase,
    performSwings,
  };
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('SwingCapture', () => {
  it('plays the countdown before it records', async () => {
    const { capture, tonePlayer, advanceUntilPhase } = setUpCapture();

    capture.startCapture();
    await advanceUntilPhase('recording');

    expect(tonePlayer.playTones).toHaveBeenLastCalledWith(
      CAPTURE_TONES.countdown,
    );
  });

  it('stops the source after the third swing', async () => {
    const { capture, stopSource, performSwings } = setUpCapture();

    capture.startCapture();
    await performSwings(3);

    expect(stopSource).toHaveBeenCalledOnce();
  });

  it('ignores a swing that is made before the countdown', async () => {
    const { capture, emitSamples, advanceUntilPhase } = setUpCapture();
    capture.startCapture();
    await advanceUntilPhase('positioning');

    emitSamples([SWING]);
    await advanceUntilPhase('missed');

    expect(capture.store.getState().swings).toEqual([null, null, null]);
  });

  it('replaces only the swing that is redone', async () => {
    const { capture, performSwings } = setUpCapture();
    capture.startCapture();
    await performSwings(3);

    capture.redoSwing(1);
    await performSwings(1, { ...SWING, backswingS: 0.6 });

    expect(
      capture.store.getState().swings.map(swing => swing.topTimeS.toFixed(1)),
    ).toEqual(['1.8', '1.6', '1.8']);
  });

  it('keeps the swing when its redo is missed', async () => {
    const { capture, performSwings, advanceUntilPhase } = setUpCapture();
    capture.startCapture();
    await performSwings(3);
    const { swings } = capture.store.getState();

    capture.redoSwing(1);
    await advanceUntilPhase('missed');

    expect(capture.store.getState().swings).toBe(swings);
  });

  it('returns to the review when a redo is cancelled', async () => {
    const { capture, getPhase, performSwings } = setUpCapture();
    capture.startCapture();
    await performSwings(3);
    capture.redoSwing(1);

    capture.cancelRedo();

    expect(getPhase().name).toBe('complete');
  });

  it('reports a source that stops sending', async () => {
    const { capture, getPhase, advanceUntilPhase } = setUpCapture();

    capture.startCapture();
    await advanceUntilPhase('missed');

    expect(getPhase().reason).toBe('no_signal');
  });

  it('silences the countdown on pause', async () => {
    const { capture, tonePlayer, advanceUntilPhase } = setUpCapture();
    capture.startCapture();
    await advanceUntilPhase('countdown');

    capture.pauseCapture();

    expect(tonePlayer.stopSound).toHaveBeenCalledOnce();
  });

  it('leaves no timer after deactivation', async () => {
    const { capture, advanceUntilPhase } = setUpCapture();
    capture.startCapture();
    await advanceUntilPhase('recording');

    capture.deactivateCapture();

    expect(vi.getTimerCount()).toBe(0);
  });

  it('does not start when it is deactivated during the permission request', async () => {
    const { capture, getPhase } = setUpCapture();

    capture.startCapture();
    capture.deactivateCapture();
    await vi.advanceTimersByTimeAsync(0);

    expect(getPhase().name).toBe('inactive');
  });

  it('keeps the captured swings through the background', async () => {
    const { capture, performSwings } = setUpCapture();
    capture.startCapture();
    await performSwings(1);

    capture.setForeground(false);
    capture.setForeground(true);

    expect(capture.store.getState()).toMatchObject({
      phase: { name: 'ready' },
      swings: [expect.anything(), null, null],
    });
  });

  it('waits for the watch again when it stops', async () => {
    const { capture, events, getPhase, advanceUntilPhase } =
      setUpCapture('watch');
    capture.startCapture();
    await advanceUntilPhase('countdown');

    events.emit({ type: 'stopped' });

    expect(getPhase().name).toBe('connecting');
  });

  it.each(['no_sensor', 'permission_denied'])(
    'is blocked when the source reports %s',
    problem => {
      const { capture, events, getPhase } = setUpCapture('watch');
      capture.startCapture();

      events.emit({ type: problem });

      expect(getPhase()).toEqual({ name: 'blocked', problem });
    },
  );

  it('does not repeat a denied request when the permission prompt closes', async () => {
    const { capture, requestPermission } = setUpCapture('camera', 'denied');

    capture.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);
    capture.setForeground(true);

    expect(requestPermission).toHaveBeenCalledOnce();
  });

  it('becomes ready on return from the settings with the permission granted', async () => {
    const { capture, requestPermission, getPhase } = setUpCapture(
      'camera',
      'denied',
    );
    await vi.advanceTimersByTimeAsync(0);

    capture.openSettings();
    requestPermission.mockResolvedValue('granted');
    capture.setForeground(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(getPhase().name).toBe('ready');
  });
});
