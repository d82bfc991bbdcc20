import type { ReactElement } from 'react';
import type { Track } from '../model/track';
import { SongRow, type SongRowProps } from './SongRow';

interface TrackRowProps extends Omit<
  SongRowProps,
  'song' | 'matchedBpm' | 'playDurationS'
> {
  track: Track;
}

/** A song with the time and the tempo that it has in its playlist. */
export function TrackRow({ track, ...props }: TrackRowProps): ReactElement {
  return (
    <SongRow
      song={{ ...track, id: track.songId }}
      playDurationS={track.playDurationS}
      matchedBpm={track.matchedBpm}
      {...props}
    />
  );
}
