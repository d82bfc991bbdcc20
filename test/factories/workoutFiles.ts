import { Buffer } from 'buffer';
import { FitBaseType, FitEncoder } from 'fit-file-parser';

const FIT_FIELDS = {
  name: 0,
  durationType: 1,
  durationValue: 2,
  targetType: 3,
  targetValue: 4,
  low: 5,
  high: 6,
  intensity: 7,
  notes: 8,
  omitsLastStep: 18,
};

type FitStep = Partial<Record<keyof typeof FIT_FIELDS, string | number>>;

export function encodeFitWorkout(steps: FitStep[], sport = 1) {
  const encoder = new FitEncoder();
  const encodeField = (number: number, value: string | number) =>
    typeof value === 'string'
      ? {
          number,
          size: Buffer.byteLength(value),
          baseType: FitBaseType.String,
          value: new Uint8Array(Buffer.from(value)),
        }
      : { number, size: 4, baseType: FitBaseType.Uint32, value };
  encoder.writeMessage(26, [encodeField(4, sport)]);
  for (const step of steps) {
    encoder.writeMessage(
      27,
      Object.entries(step).map(([name, value]) =>
        encodeField(FIT_FIELDS[name as keyof FitStep], value),
      ),
    );
  }
  return encoder.close();
}

export const createTimedStep = (name: string, fields: FitStep = {}) => ({
  name,
  durationType: 0,
  durationValue: 60_000,
  ...fields,
});
export const createRepeat = (
  startIndex: number,
  count: number,
  fields: FitStep = {},
) => ({
  durationType: 6,
  durationValue: startIndex,
  targetValue: count,
  ...fields,
});

export const TCX_WORKOUT = `<Workout Sport="Running"><Name>Track</Name>
  <Step><Name>Warm up</Name><Duration><Seconds>600</Seconds></Duration><Intensity>Active</Intensity></Step>
  <Step><Repetitions>3</Repetitions>
    <Child><Duration><Meters>800</Meters></Duration><Target><SpeedZone>
      <LowInMetersPerSecond>3.9</LowInMetersPerSecond><HighInMetersPerSecond>4.1</HighInMetersPerSecond>
    </SpeedZone></Target></Child>
    <Child><Duration/><Intensity>Resting</Intensity></Child>
  </Step></Workout>`;
export const createTcxText = (workouts: string) =>
  `<TrainingCenterDatabase><Workouts>${workouts}</Workouts></TrainingCenterDatabase>`;

export const createErgText = (rows: string[], header = 'MINUTES PERCENT') =>
  `[COURSE HEADER]\n${header}\n[END COURSE HEADER]\n[COURSE DATA]\n${rows.join('\n')}\n[END COURSE DATA]`;

/** `steps` and `header` are inserted as markup. */
export function createZwoText(steps: string, header = '') {
  return `<workout_file><name>Sprints</name>${header}<workout>${steps}</workout></workout_file>`;
}

export const ZWO_TEXT = createZwoText(
  '<Warmup Duration="300" PowerLow="0.4" PowerHigh="0.7"/>' +
    '<IntervalsT Repeat="10" OnDuration="30" OffDuration="30" OnPower="1.5" OffPower="0.5" Cadence="100" CadenceResting="90"/>',
);
