import { CadenceEstimator } from '../../domain/steps/CadenceEstimator';
import type { StepReading } from '../../domain/steps/StepReading';
import { readAccelerationCsv } from '../steps/readAccelerationCsv';

function roundReading(reading: StepReading): StepReading {
  const timeS = Number(reading.timeS.toFixed(2));
  return reading.gait === 'none'
    ? { ...reading, timeS }
    : { ...reading, timeS, cadenceSpm: Number(reading.cadenceSpm.toFixed(2)) };
}

export async function inspectSteps(
  filePath: string,
): Promise<{ estimates: StepReading[] }> {
  const samples = await readAccelerationCsv(filePath);
  return {
    estimates: new CadenceEstimator().addSamples(samples).map(roundReading),
  };
}
