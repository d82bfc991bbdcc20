import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { TextButton, type TextButtonProps } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { OfflineCounts } from '../../domain/download/countOfflineTracks';
import type { Playlist } from '../../model/playlist';
import { usePlaylistDownload } from '../../stores/download/usePlaylistDownload';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { RADII, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { useRequireSignIn } from '../SignIn/useRequireSignIn';
import { describeDownload } from './describeDownload';
import { useStartDownload } from './useStartDownload';

/** Offers a saved playlist's download, and reports whether the playlist plays without a connection. */
export function DownloadCard({
  playlist,
}: {
  playlist: Playlist;
}): ReactElement | null {
  const { downloads, shelf } = useStores();
  const { isNarrow } = useLayoutSize();
  const isSaved = useStore(shelf, state => playlist.id in state.playlists);
  const download = usePlaylistDownload(playlist);
  const startDownload = useStartDownload();
  const requireSignIn = useRequireSignIn();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!download || (download.status === 'available' && !isSaved)) {
    return null;
  }
  const { status, counts, isRequested } = download;
  const { icon, color, text, detail } = describeDownload(status, counts);

  function removeDownload(): void {
    downloads.getState().removeDownload(playlist.id);
  }

  function requestRemoval(): void {
    if (counts.downloadedBytes > 0) {
      setIsConfirming(true);
    } else {
      removeDownload();
    }
  }

  function listActions(): TextButtonProps[] {
    const cancelAction = {
      label: 'Cancel',
      accessibilityLabel: 'Cancel download',
      onPress: requestRemoval,
    };
    const removeAction = {
      label: 'Remove',
      accessibilityLabel: 'Remove download',
      onPress: requestRemoval,
    };
    switch (status) {
      case 'available':
        return [
          { label: 'Download', onPress: () => startDownload(playlist.id) },
        ];
      case 'downloading':
        return [cancelAction];
      case 'sessionExpired':
        return [
          { label: 'Sign in', onPress: () => requireSignIn() },
          removeAction,
        ];
      case 'offline':
      case 'storageFull':
      case 'failed':
        return [
          { label: 'Try again', onPress: downloads.getState().retryDownloads },
          removeAction,
        ];
      case 'partlyReady':
      case 'ready':
        return isRequested ? [removeAction] : [];
    }
  }

  const buttons = listActions().map(action => (
    <TextButton key={action.label} {...action} />
  ));
  const areButtonsBelow = isNarrow || buttons.length > 1;
  return (
    <Frame>
      <Row $gap="md">
        <Icon name={icon} color={color} />
        <Column $grow>
          <AnnouncedStatus text={text} />
          <Caption>{detail}</Caption>
          {areButtonsBelow && (
            <Row $gap="xl" $wrap>
              {buttons}
            </Row>
          )}
        </Column>
        {!areButtonsBelow && buttons}
      </Row>
      {status === 'downloading' && (
        <DownloadProgress playlist={playlist} counts={counts} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Remove download?"
          message="The playlist stays on your Shelf, and needs a connection to play."
          confirmLabel="Remove"
          cancelLabel="Keep"
          onConfirm={removeDownload}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Frame>
  );
}

function AnnouncedStatus({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <Body aria-live="polite" $weight="medium">
      {text}
    </Body>
  );
}

function DownloadProgress({
  playlist,
  counts,
}: {
  playlist: Playlist;
  counts: OfflineCounts;
}): ReactElement {
  const songFraction = useStore(useStores().downloads, ({ progress }) =>
    progress && playlist.tracks.some(track => track.songId === progress.songId)
      ? progress.fraction
      : 0,
  );
  return (
    <ProgressLine>
      <ProgressBar
        label="Download"
        fraction={
          (counts.readyCount + songFraction) /
          (counts.readyCount + counts.pendingCount)
        }
      />
    </ProgressLine>
  );
}

const Frame = styled.View`
  padding: ${SPACING.sm}px ${SPACING.md}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const ProgressLine = styled.View`
  padding: ${SPACING.sm}px 0 ${SPACING.xs}px;
`;
