/** The accessibility label of a song's row: "title, artist, m:ss, tempo". */
export const TRACK_LABEL_PATTERN = /^(.+?), .+, (\d+):(\d\d), \D*(\d+) BPM/;

export function parseTrackLabel(label: string) {
  const [, title, minutes, seconds, bpm] = label.match(TRACK_LABEL_PATTERN)!;
  return {
    title,
    durationS: Number(minutes) * 60 + Number(seconds),
    bpm: Number(bpm),
  };
}
