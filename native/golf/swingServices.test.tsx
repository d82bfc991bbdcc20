import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { Camera, useFrameOutput } from 'react-native-vision-camera';

const mockWatchLibrary = () => ({
  sendMessage: jest.fn(),
  watchEvents: { on: jest.fn(() => jest.fn()) },
});
jest.mock('react-native-watch-connectivity', () => mockWatchLibrary());
jest.mock('react-native-wear-connectivity', () => mockWatchLibrary());
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: position => (position === 'back' ? { position } : undefined),
  useFrameOutput: jest.fn(),
}));

// react-native-sensors runs unmocked, and reads its native modules when it loads.
for (const sensorName of ['Gyroscope', 'Accelerometer']) {
  NativeModules[`RNSensors${sensorName}`] = {
    isAvailable: async () => true,
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}
const { CameraView, phoneMotionSource, watchMotionSource } =
  require('./swingServices').swingServices;
const isIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

describe('phoneMotionSource', () => {
  it('converts samples to seconds and m/s²', async () => {
    const listener = jest.fn();
    const unsubscribe = phoneMotionSource.subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);

    DeviceEventEmitter.emit('RNSensorsAccelerometer', {
      x: 0,
      y: 0,
      z: isIos ? -1 : 9.80665,
      timestamp: 1495,
    });
    DeviceEventEmitter.emit('RNSensorsGyroscope', {
      x: 1,
      y: 2,
      z: 3,
      timestamp: 1500,
    });
    unsubscribe();

    expect(listener).toHaveBeenCalledWith({
      type: 'samples',
      samples: [
        { timeS: 1.5, rotationRadPerS: [1, 2, 3], accelerationMPerS2: 9.80665 },
      ],
    });
  });

  it.each(['RNSensorsGyroscope', 'RNSensorsAccelerometer'])(
    'stops %s when unsubscribed',
    async moduleName => {
      const unsubscribe = phoneMotionSource.subscribe(jest.fn());
      await jest.advanceTimersByTimeAsync(0);
      DeviceEventEmitter.emit('RNSensorsAccelerometer', { x: 0, y: 0, z: 0 });
      DeviceEventEmitter.emit('RNSensorsGyroscope', { x: 0, y: 0, z: 0 });

      unsubscribe();

      expect(NativeModules[moduleName].stopUpdates).toHaveBeenCalledTimes(1);
    },
  );
});

describe('watchMotionSource', () => {
  it("stops a capture through the platform's watch library", () => {
    const library = jest.requireMock(
      isIos
        ? 'react-native-watch-connectivity'
        : 'react-native-wear-connectivity',
    );
    const unsubscribe = watchMotionSource.subscribe(jest.fn());
    const [, receiveMessage] = library.watchEvents.on.mock.lastCall;
    receiveMessage({
      version: 1,
      type: 'motion',
      captureId: 'a',
      sequence: 0,
      samples: '0,0,0,0,0',
    });

    unsubscribe();

    expect(library.sendMessage.mock.lastCall[0]).toEqual({
      version: 1,
      type: 'stop',
      captureId: 'a',
    });
  });
});

describe('CameraView', () => {
  /** A 480 by 640 frame of luma 90, whose rows are padded with zeros as on Android. */
  function createFrame(bytesPerRow) {
    const bytes = new Uint8Array(bytesPerRow * 640).map((_, index) =>
      index % bytesPerRow < 480 ? 90 : 0,
    );
    const lumaPlane = {
      width: bytesPerRow,
      height: 640,
      bytesPerRow,
      getPixelBuffer: () => bytes.buffer,
    };
    return {
      width: 480,
      height: 640,
      timestamp: isIos ? 2 : 2e9,
      getPlanes: () => [lumaPlane],
      dispose: jest.fn(),
    };
  }
  const processFrame = frame =>
    jest.mocked(useFrameOutput).mock.lastCall[0].onFrame(frame);

  it('reports a downsampled frame with its time in seconds', async () => {
    const onEvent = jest.fn();
    render(<CameraView position="back" onEvent={onEvent} />);

    processFrame(createFrame(480));
    await jest.advanceTimersByTimeAsync(0);

    expect(onEvent).toHaveBeenCalledWith({
      type: 'samples',
      samples: [
        { timeS: 2, size: 128, pixels: new Uint8Array(128 * 128).fill(90) },
      ],
    });
  });

  it('excludes the row padding from the crop', async () => {
    const onEvent = jest.fn();
    render(<CameraView position="back" onEvent={onEvent} />);

    processFrame(createFrame(512));
    await jest.advanceTimersByTimeAsync(0);

    const [{ pixels }] = onEvent.mock.lastCall[0].samples;
    expect(new Set(pixels)).toEqual(new Set([90]));
  });

  it('disposes of a frame that cannot be read', () => {
    const frame = { getPlanes: () => [], dispose: jest.fn() };
    render(<CameraView position="back" onEvent={jest.fn()} />);

    expect(() => processFrame(frame)).toThrow();

    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  it('uses the other camera when the requested one is missing', () => {
    render(<CameraView position="front" onEvent={jest.fn()} />);

    expect(jest.mocked(Camera).mock.lastCall[0].device).toEqual({
      position: 'back',
    });
  });
});
