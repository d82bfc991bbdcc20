import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/format/numbers';
import { describeShortfall } from '../../domain/format/shortageText';
import { findOffCurveTracks } from '../../domain/playlist/tempoOffsets';
import { getShortfallS } from '../../domain/playlist/trackLayout';
import type { Playlist } from '../../model/playlist';
import { BlockedTracksNotice } from './BlockedTracksNotice';
import type { PlaylistEdits } from './createPlaylistEdits';
import { MissingArtistsNotice } from './MissingArtistsNotice';
import { ShortageNotice } from './ShortageNotice';
import { UnavailableSongsNotice } from './UnavailableSongsNotice';
import { WideningNotice } from './WideningNotice';

interface PlaylistNoticesProps {
  playlist: Playlist;
  edits: PlaylistEdits;
  /** Hides the notices that the pending fill resolves. */
  isFilling: boolean;
}

/** States where a playlist departs from its target, its tuning or the user's taste. */
export function PlaylistNotices({
  playlist,
  edits,
  isFilling,
}: PlaylistNoticesProps): ReactElement {
  const hasShortage = playlist.shortfallS > 0 && isTooShort(playlist);
  const gapText = hasShortage || isFilling ? null : describeGap(playlist);
  return (
    <>
      {hasShortage && (
        <ShortageNotice
          playlist={playlist}
          isFilling={isFilling}
          onFill={edits.fillPlaylist}
        />
      )}
      {!hasShortage && <WideningNotice playlist={playlist} />}
      {gapText && (
        <Notice
          tone="warning"
          icon={isTooShort(playlist) ? 'timer-sand' : 'metronome'}
          message={gapText}
          action={{
            label: isTooShort(playlist) ? 'Add songs' : 'Refit',
            onPress: () => edits.fillPlaylist([]),
          }}
        />
      )}
      {!isFilling && (
        <UnavailableSongsNotice
          tracks={playlist.tracks}
          onReplace={edits.replaceSongs}
        />
      )}
      <MissingArtistsNotice playlist={playlist} onAdd={edits.addSongs} />
      {!isFilling && (
        <BlockedTracksNotice
          tracks={playlist.tracks}
          onReplace={edits.replaceSongs}
        />
      )}
    </>
  );
}

function isTooShort(playlist: Playlist): boolean {
  return getShortfallS(playlist, playlist.tracks) > 0;
}

function describeGap(playlist: Playlist): string | null {
  if (isTooShort(playlist)) {
    return describeShortfall(playlist);
  }
  const count = findOffCurveTracks(playlist).length;
  return count > 0
    ? `${formatCount(count, 'song')} ${count === 1 ? 'is' : 'are'} off the curve.`
    : null;
}
