/** High enough for a device that uploads a long offline period at once. */
export const SYNC_RATE_LIMIT = { max: 1200, timeWindow: '1 minute' };
