import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import type { Track } from '../../model/track';
import { useStores } from '../../stores/StoresContext';
import { NeverSheet } from '../PlaylistDetail/NeverSheet';
import { useTrackBlock } from '../PlaylistDetail/useTrackBlock';
import { useTrackLike } from '../PlaylistDetail/useTrackLike';

/** Returns the current track, unless a share link has given it a placeholder id. */
export function useRatableTrack(): Track | null {
  return useStore(useStores().player.listen, ({ item, playlist }) =>
    item?.track && (!item.track.isPrivate || playlist?.id !== undefined)
      ? item.track
      : null,
  );
}

export function LikeButton({ track }: { track: Track }): ReactElement {
  const { isLiked, toggleLike } = useTrackLike(track);
  return (
    <IconButton
      icon={isLiked ? 'heart' : 'heart-outline'}
      label={isLiked ? 'Liked' : 'Like'}
      color={isLiked ? 'accent' : 'textSecondary'}
      onPress={toggleLike}
    />
  );
}

export function NeverButton({ track }: { track: Track }): ReactElement {
  const playlistId = useStore(
    useStores().player.listen,
    state => state.playlist?.id,
  );
  const block = useTrackBlock();
  // The next song can start while the sheet is open.
  const [sheetTrack, setSheetTrack] = useState<Track | null>(null);

  return (
    <>
      <IconButton
        icon="cancel"
        label="Never"
        color="textSecondary"
        disabled={block.isPending}
        onPress={() => setSheetTrack(track)}
      />
      {sheetTrack && (
        <NeverSheet
          track={sheetTrack}
          onBlock={artist =>
            block.mutate({ playlistId, track: sheetTrack, artist })
          }
          onClose={() => setSheetTrack(null)}
        />
      )}
    </>
  );
}
