import { estimateEnergy } from '../analysis/estimateEnergy';
import { estimateTempo } from '../analysis/estimateTempo';
import type { TempoEstimate } from '../analysis/TempoEstimate';
import { createJavaScriptFft } from '../signal/createJavaScriptFft';
import { mixChannels } from '../signal/samples';

export interface AudioMeasurement {
  /** Null without a steady beat. */
  tempo: TempoEstimate | null;
  energy: number;
}

/** The entry point of the analysis thread. `channels` are at ANALYSIS_SAMPLE_RATE_HZ. */
export function measureAudio(channels: Float32Array[]): AudioMeasurement {
  const samples = mixChannels(channels);
  return {
    tempo: estimateTempo(samples, createJavaScriptFft()),
    energy: estimateEnergy(samples),
  };
}
