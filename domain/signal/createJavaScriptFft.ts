import FftJs from 'fft.js';
import type { Fft } from './Fft';

interface Plan {
  transformer: FftJs;
  spectrum: number[];
}

/** Returns an FFT for engines without WebAssembly, such as Hermes. */
export function createJavaScriptFft(): Fft {
  const planBySize = new Map<number, Plan>();
  return signal => {
    const plan = planBySize.get(signal.length) ?? createPlan(signal.length);
    planBySize.set(signal.length, plan);
    plan.transformer.realTransform(plan.spectrum, signal);
    return plan.spectrum;
  };
}

function createPlan(size: number): Plan {
  const transformer = new FftJs(size);
  return { transformer, spectrum: transformer.createComplexArray() };
}
