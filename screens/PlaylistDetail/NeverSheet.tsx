import type { ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { listCreditedArtists } from '../../domain/song/creditedArtists';
import type { Artist } from '../../model/song';
import type { Track } from '../../model/track';
import { useSongs } from '../../stores/catalogQueries';

interface NeverSheetProps {
  track: Track;
  /** `artist` is null when the user blocks only the song. */
  onBlock(artist: Artist | null): void;
  onClose(): void;
}

export function NeverSheet({
  track,
  onBlock,
  onClose,
}: NeverSheetProps): ReactElement {
  // A track that was stored without `artistIds` gets them from its song.
  const { data: songs } = useSongs(
    track.artistIds.length > 0 ? [] : [track.songId],
  );
  return (
    <ActionSheet
      title="Never play"
      actions={[
        {
          icon: 'music-note-off-outline',
          label: 'This song',
          detail: track.title,
          onPress: () => onBlock(null),
        },
        ...listCreditedArtists(songs?.[0] ?? track).map(artist => ({
          icon: 'account-cancel-outline' as const,
          label: `Anything by ${artist.name}`,
          onPress: () => onBlock(artist),
        })),
      ]}
      onClose={onClose}
    />
  );
}
