/** `cadenceSpm` counts the steps of both feet. */
export type StepEstimate =
  | { gait: 'run' | 'walk'; cadenceSpm: number }
  | { gait: 'none'; cadenceSpm: null };

/** The estimate for the window that ends at `timeS` on the sensor's clock. */
export type StepReading = StepEstimate & { timeS: number };

export const READING_INTERVAL_S = 1;
export const MIN_RUN_SPM = 135;
export const NO_STEPS: StepEstimate = { gait: 'none', cadenceSpm: null };
