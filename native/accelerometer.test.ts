import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createRun, StepGenerator } from '../dev/steps/StepGenerator';
import { CadenceEstimator } from '../domain/steps/CadenceEstimator';

const M_PER_S2_PER_UNIT = Platform.OS === 'ios' ? 9.80665 : 1;

/** Models the library's RNSensor.java and RNSensorsAccelerometer.m. */
class FakeSensorModule {
  /** Null while the sensor is stopped. */
  registeredIntervalMs = null;
  intervalMs = 0;
  lastDeliveryMs = -Infinity;

  constructor(
    private readonly eventName,
    private readonly exists = true,
  ) {}

  isAvailable = () =>
    this.exists ? Promise.resolve() : Promise.reject(new Error('No sensor'));
  setUpdateInterval = intervalMs => (this.intervalMs = intervalMs);
  startUpdates = () => (this.registeredIntervalMs = this.intervalMs);
  stopUpdates = () => (this.registeredIntervalMs = null);
  addListener() {}
  removeListeners() {}

  /** All `samples` arrive in the same millisecond. */
  emitBurst(samples) {
    for (const { timeS, accelerationMPerS2 } of samples) {
      const isDropped =
        Platform.OS === 'android' &&
        Date.now() - this.lastDeliveryMs < this.intervalMs;
      if (this.registeredIntervalMs !== null && !isDropped) {
        this.lastDeliveryMs = Date.now();
        DeviceEventEmitter.emit(this.eventName, {
          x: 0,
          y: 0,
          z: accelerationMPerS2 / M_PER_S2_PER_UNIT,
          timestamp: Math.floor(timeS * 1000),
        });
      }
    }
  }
}

// react-native-sensors runs unmocked, and reads its native modules when it loads.
const sensorModule = new FakeSensorModule('RNSensorsAccelerometer');
NativeModules.RNSensorsAccelerometer = sensorModule;
NativeModules.RNSensorsGyroscope = new FakeSensorModule(
  'RNSensorsGyroscope',
  false,
);
const { accelerometer } = require('./accelerometer');
const { phoneMotionSource } = require('./golf/phoneMotionSource');

const RUN_SAMPLES = new StepGenerator().generateSamples(createRun(170), 5);
const waitForSensorStart = () => jest.advanceTimersByTimeAsync(100);

async function recordBurst() {
  const samples = [];
  const unsubscribe = accelerometer.subscribe(event =>
    samples.push(...event.samples),
  );
  await waitForSensorStart();
  sensorModule.emitBurst(RUN_SAMPLES);
  unsubscribe();
  return samples;
}

describe('accelerometer', () => {
  it('measures a run whose samples arrive in a burst', async () => {
    const readings = new CadenceEstimator().addSamples(await recordBurst());

    expect(readings).toMatchObject([
      { gait: 'run', cadenceSpm: expect.closeTo(170, 0) },
    ]);
  });

  it('registers a second subscription at 50 Hz again', async () => {
    await recordBurst();

    const unsubscribe = accelerometer.subscribe(jest.fn());
    await waitForSensorStart();
    const { registeredIntervalMs } = sensorModule;
    sensorModule.emitBurst(RUN_SAMPLES);
    unsubscribe();

    expect(registeredIntervalMs).toBe(20);
  });

  it('stops a sensor that was unsubscribed while it started', async () => {
    accelerometer.subscribe(jest.fn())();

    await waitForSensorStart();
    sensorModule.emitBurst(RUN_SAMPLES);

    expect(sensorModule.registeredIntervalMs).toBeNull();
  });

  it('keeps delivering after a swing capture that found no gyroscope', async () => {
    const stepListener = jest.fn();
    const swingListener = jest.fn();
    const unsubscribe = accelerometer.subscribe(stepListener);
    const stopCapture = phoneMotionSource.subscribe(swingListener);
    await waitForSensorStart();

    stopCapture();
    sensorModule.emitBurst(RUN_SAMPLES);
    unsubscribe();

    expect(swingListener.mock.calls).toEqual([[{ type: 'no_sensor' }]]);
    expect(stepListener).toHaveBeenCalledTimes(RUN_SAMPLES.length);
  });
});
