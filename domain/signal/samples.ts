export function concatenateSamples(chunks: Float32Array[]): Float32Array {
  const output = new Float32Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    output.set(chunk, offset);
    offset += chunk.length;
  }
  return output;
}

/** Returns the element-wise mean of `channels`, which have equal lengths. */
export function mixChannels(channels: Float32Array[]): Float32Array {
  const output = new Float32Array(channels[0].length);
  const gain = 1 / channels.length;
  for (const channel of channels) {
    addSamples(output, channel, gain);
  }
  return output;
}

/** Adds `samples` times `gain` to `output`. */
export function addSamples(
  output: Float32Array,
  samples: Float32Array,
  gain: number,
): void {
  for (let index = 0; index < output.length; index++) {
    output[index] += gain * samples[index];
  }
}

export function calculateMeanPower(samples: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += samples[index] * samples[index];
  }
  return sum / Math.max(1, samples.length);
}

export function calculateRms(samples: Float32Array): number {
  return Math.sqrt(calculateMeanPower(samples));
}

/** Returns the linearly interpolated value at a fractional `position`, or 0 past the end. */
export function interpolateSample(
  samples: Float32Array,
  position: number,
): number {
  const index = Math.floor(position);
  if (index + 1 >= samples.length) {
    return 0;
  }
  return (
    samples[index] + (position - index) * (samples[index + 1] - samples[index])
  );
}

/** Returns the mean of the samples within `radius` of each index. The window is truncated at the ends. */
export function calculateMovingAverage(
  samples: Float32Array,
  radius: number,
): Float32Array {
  const prefixSums = new Float64Array(samples.length + 1);
  for (let index = 0; index < samples.length; index++) {
    prefixSums[index + 1] = prefixSums[index] + samples[index];
  }
  const output = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const start = Math.max(0, index - radius);
    const end = Math.min(samples.length, index + radius + 1);
    output[index] = (prefixSums[end] - prefixSums[start]) / (end - start);
  }
  return output;
}

export function sumRange(
  values: Float32Array,
  start: number,
  end: number,
): number {
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += values[index];
  }
  return sum;
}
