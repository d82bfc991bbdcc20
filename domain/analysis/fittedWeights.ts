// Written by the tempo-fit benchmark.
import type { TempoWeights } from './TempoWeights';

export const FITTED_WEIGHTS: TempoWeights = {
  bands: [0.34, 0.221, 0.098, 0.096, 0.246],
  features: {
    tempoPrior: [1.901, -1.926],
    periodicity: [
      -0.883, -0.371, -0.092, -1.311, -0.881, 0.682, 1.19, 2.149, 0.981, 2.139,
    ],
    occupancy: [5.106, 2.803],
    bandStrength: [0.257, 0.168, 0.457, -0.002, 0.429],
    accentCorrelation: [-1.321, 0.579, -0.752, 1.753],
    unevenness: [-0.92],
  },
};
