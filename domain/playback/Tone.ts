/** A short sine tone with a sharp attack. */
export interface Tone {
  timeS: number;
  frequencyHz: number;
  durationS: number;
}
