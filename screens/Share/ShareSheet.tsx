import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { PlaylistCover } from '../../components/PlaylistCover';
import { Sheet } from '../../components/Sheet';
import { formatPlaylistLength } from '../../domain/format/playlistText';
import { PRIVATE_TRACK_TITLE } from '../../model/share';
import { useStores } from '../../stores/StoresContext';
import { useShareLink } from '../../stores/sync/useShareLink';
import { Card, Column, Row } from '../../theme/layout';
import { Body, Caption, Label } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { LinkActions } from './LinkActions';

interface ShareSheetProps {
  /** A saved playlist. */
  playlistId: string;
  onClose(): void;
}

/** Shows a playlist's share link, and creates one on opening if there is none. */
export function ShareSheet({
  playlistId,
  onClose,
}: ShareSheetProps): ReactElement | null {
  const { shelf } = useStores();
  const playlist = useStore(shelf, state => state.playlists[playlistId]);
  const { url, isConfirmed, isChanging, error, setShared } =
    useShareLink(playlistId);

  useEffect(() => setShared(true), [setShared]);

  if (!playlist) {
    return null;
  }
  const hasFailed = error !== null;
  const isLoading = isChanging || (!isConfirmed && !hasFailed);
  return (
    <Sheet
      title="Share playlist"
      onClose={onClose}
      footer={
        url ? (
          <LinkActions
            link={{ title: playlist.title, url }}
            isRevoking={isChanging}
            onRevoke={() => setShared(false)}
          />
        ) : (
          <Button
            variant="primary"
            icon="link-variant"
            label={hasFailed ? 'Try again' : 'Create link'}
            isLoading={isLoading}
            onPress={() => setShared(true)}
          />
        )
      }
    >
      <Row $gap="md">
        <PlaylistCover tracks={playlist.tracks} size={SIZES.coverMedium} />
        <Column $grow>
          <Label numberOfLines={2}>{playlist.title}</Label>
          <Caption>{formatPlaylistLength(playlist)}</Caption>
        </Column>
      </Row>
      <Card $background="background" $padding="md">
        <Row $gap="md">
          <Icon
            name={
              url || isLoading || hasFailed ? 'link-variant' : 'lock-outline'
            }
            color={url ? 'accent' : 'textSecondary'}
          />
          <Body
            $grow
            selectable
            numberOfLines={url ? 1 : undefined}
            $color={url ? 'textPrimary' : 'textSecondary'}
          >
            {url ?? getPlaceholder(isLoading, hasFailed)}
          </Body>
        </Row>
      </Card>
      <Caption>
        Anyone with the link can open and export this playlist, with no account.
        {playlist.tracks.some(({ isPrivate }) => isPrivate) &&
          ` Your own music appears as “${PRIVATE_TRACK_TITLE}”.`}
      </Caption>
      {url && playlist.syncState === 'pending' && (
        <Notice
          tone="warning"
          message="The link shows your latest changes once they sync."
        />
      )}
      <ErrorNotice error={error} />
    </Sheet>
  );
}

function getPlaceholder(isLoading: boolean, hasFailed: boolean): string {
  if (isLoading) {
    return 'Getting the link…';
  }
  return hasFailed
    ? "Couldn't get the link."
    : 'No link. Only you can open this playlist.';
}
