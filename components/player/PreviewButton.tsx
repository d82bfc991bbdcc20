import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { hasErrorCode, NEEDS_CONNECTION_MESSAGE } from '../../model/errors';
import type { RecordingRequest } from '../../stores/player/AudioResolver';
import { useIsSongPlaying } from '../../stores/player/useIsSongPlaying';
import { useStores } from '../../stores/StoresContext';
import { Centered } from '../../theme/layout';
import { RADII, SIZES } from '../../theme/themes';
import { Icon } from '../Icon';
import { TouchTarget } from '../TouchTarget';
import { useToasts } from '../useToasts';

interface PreviewButtonProps extends PropsWithChildren, RecordingRequest {
  title: string;
}

/** Plays and stops a song's preview, which never outlasts the button. `children` is its cover. */
export function PreviewButton({
  songId,
  title,
  source,
  children,
}: PreviewButtonProps): ReactElement {
  const { colors } = useTheme();
  const { showToast } = useToasts();
  const { listen, preview } = useStores().player;
  const isPlaying = useIsSongPlaying(songId);
  const isLoading = useStore(
    preview,
    state => state.isLoading && state.songId === songId,
  );

  // A list reuses this button for other songs, so `songId` can differ from the one that it started.
  const startedSongId = useRef<string>(undefined);

  useEffect(
    () => () => {
      if (preview.getState().songId === startedSongId.current) {
        preview.getState().stopSound();
      }
    },
    [preview],
  );

  function showPreviewError(error: unknown): void {
    showToast(
      hasErrorCode(error, 'network_unavailable')
        ? NEEDS_CONNECTION_MESSAGE
        : "Couldn't play this preview.",
    );
  }

  function togglePreview(): void {
    if (isPlaying) {
      preview.getState().stopSound();
      listen.getState().pausePlayback();
    } else {
      startedSongId.current = songId;
      preview
        .getState()
        .playPreview({ songId, source })
        .catch(showPreviewError);
    }
  }

  return (
    <TouchTarget
      aria-label={`${isPlaying ? 'Pause' : 'Preview'} ${title}`}
      aria-busy={isLoading}
      onPress={togglePreview}
    >
      {children}
      <Centered style={StyleSheet.absoluteFill}>
        <Badge>
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.onScrim} />
          ) : (
            <Icon
              name={isPlaying ? 'pause' : 'play'}
              color="onScrim"
              size={SIZES.iconSmall}
            />
          )}
        </Badge>
      </Centered>
    </TouchTarget>
  );
}

const Badge = styled.View`
  align-items: center;
  justify-content: center;
  width: ${SIZES.badge}px;
  height: ${SIZES.badge}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
