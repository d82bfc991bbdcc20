import { useEffect, useState } from 'react';
import { calculateMedian } from '../../domain/math/statistics';
import { NO_STEPS, type StepEstimate } from '../../domain/steps/StepReading';
import { useServices } from '../../services/ServicesContext';
import { CAPTURE_TONES } from '../golf/captureTones';
import { useStores } from '../StoresContext';
import { subscribeToSteps, type SensorProblem } from './subscribeToSteps';

/** The first reading takes 4 s, so these span a jog of 20 s. */
const REQUIRED_READING_COUNT = 17;

export interface CadenceMeasurement {
  status: 'ready' | 'measuring' | 'complete' | SensorProblem;
  estimate: StepEstimate;
  /** From 0 to 1. It advances only during a run. */
  fraction: number;
  /** The median of the readings, or NaN before the first. */
  cadenceSpm: number;
  startMeasurement(): void;
}

export function useCadenceMeasurement(): CadenceMeasurement {
  const services = useServices();
  const { playTones } = useStores().player.preview.getState();
  const [status, setStatus] = useState<CadenceMeasurement['status']>('ready');
  const [estimate, setEstimate] = useState(NO_STEPS);
  const [cadencesSpm, setCadencesSpm] = useState<number[]>([]);

  useEffect(() => {
    if (status !== 'measuring') {
      return;
    }
    const runCadencesSpm: number[] = [];
    // Without audio, a locked phone suspends the app and its sensor.
    const allowScreenLock = services.keepScreenAwake();
    const stopSensor = subscribeToSteps(services, {
      onProblem: setStatus,
      onEstimate(newEstimate) {
        setEstimate(newEstimate);
        if (newEstimate.gait !== 'run') {
          return;
        }
        runCadencesSpm.push(newEstimate.cadenceSpm);
        setCadencesSpm([...runCadencesSpm]);
        if (runCadencesSpm.length === REQUIRED_READING_COUNT) {
          playTones(CAPTURE_TONES.complete);
          setStatus('complete');
        }
      },
    });
    return () => {
      stopSensor();
      allowScreenLock();
    };
  }, [playTones, services, status]);

  return {
    status,
    estimate,
    fraction: cadencesSpm.length / REQUIRED_READING_COUNT,
    cadenceSpm: Math.round(calculateMedian(cadencesSpm)),
    startMeasurement() {
      // Pauses music, which would pace the runner. A browser also allows audio only after a call from a press handler.
      playTones([]);
      setEstimate(NO_STEPS);
      setCadencesSpm([]);
      setStatus('measuring');
    },
  };
}
