import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import {
  getPreviewSource,
  type PlayableMedia,
} from '../../domain/playback/audioSource';
import { hasErrorCode, NEEDS_CONNECTION_MESSAGE } from '../../model/errors';
import type { RecordingRequest } from '../../stores/player/loadRecording';
import { useIsSongPlaying } from '../../stores/player/useIsSongPlaying';
import { useStores } from '../../stores/StoresContext';
import { Centered } from '../../theme/layout';
import { RADII, SIZES, SPACING } from '../../theme/themes';
import { CoverArt } from '../CoverArt';
import { Icon } from '../Icon';
import { TouchTarget } from '../IconButton';
import { showToast } from '../ToastHost';

interface PreviewButtonProps {
  /** A Track, a Song, or `{id, title, previewUrl}` for audio from outside the catalogue. */
  song: PlayableMedia & { title: string } & (
      { songId: string } | { id: string }
    );
  size?: number;
}

/** A song's cover, which plays and stops its preview. Without audio it is only the cover. */
export function PreviewButton({
  song,
  size = SIZES.coverMedium,
}: PreviewButtonProps): ReactElement {
  const songId = 'songId' in song ? song.songId : song.id;
  const { colors } = useTheme();
  const { listen, preview } = useStores().player;
  const isPlaying = useIsSongPlaying(songId);
  const isLoading = useStore(
    preview,
    state => state.isLoading && state.songId === songId,
  );
  const source = getPreviewSource(song);
  const cover = (
    <CoverArt songId={songId} artUrl={song.artUrl ?? null} size={size} />
  );
  if (!source) {
    return cover;
  }

  function togglePreview(request: RecordingRequest): void {
    if (isPlaying) {
      preview.getState().stopSound();
      listen.getState().pausePlayback();
    } else {
      preview.getState().playPreview(request).catch(showPreviewError);
    }
  }

  return (
    <TouchTarget
      aria-label={`${isPlaying ? 'Pause' : 'Preview'} ${song.title}`}
      aria-busy={isLoading}
      onPress={() => togglePreview({ songId, source })}
    >
      {cover}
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

function showPreviewError(error: unknown): void {
  showToast(
    hasErrorCode(error, 'network_unavailable')
      ? NEEDS_CONNECTION_MESSAGE
      : "Couldn't play this preview.",
  );
}

const Badge = styled.View`
  align-items: center;
  justify-content: center;
  width: ${SIZES.icon + SPACING.xs}px;
  height: ${SIZES.icon + SPACING.xs}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
