/** Tempo estimation and fingerprinting take mono samples at this rate. */
export const ANALYSIS_SAMPLE_RATE_HZ = 11_025;
