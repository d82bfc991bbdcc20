import { memo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled from 'styled-components/native';
import { isDeviceSongId } from '../domain/song/songOrigin';
import { resolveUrl } from '../services/api/resolveUrl';
import { useServices } from '../services/ServicesContext';
import { useDeviceCover } from '../stores/music/deviceMusicQueries';
import { RADII } from '../theme/themes';
import { getGeneratedCover } from './coverPatterns';

interface CoverArtProps {
  songId: string;
  artUrl: string | null;
  size: number;
  radius?: number;
}

/** A song's artwork, over a cover derived from `songId` that shows while it loads or when it is missing. */
export const CoverArt = memo(function CoverArtView({
  songId,
  artUrl,
  size,
  radius = RADII.control,
}: CoverArtProps): ReactElement {
  const { api } = useServices();
  const { palette, layers } = getGeneratedCover(songId);
  return (
    <Frame aria-hidden $radius={radius} $background={palette.background}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {layers.map(({ path, opacity }) => (
          <Path
            key={path}
            d={path}
            fill={palette.foreground}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
      {isDeviceSongId(songId) && <DeviceCover songId={songId} />}
      {artUrl !== null && (
        <Image
          // In a recycled row, an Image shows the previous picture until the next one loads.
          key={artUrl}
          source={{ uri: resolveUrl(api.serverUrl, artUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Frame>
  );
});

function DeviceCover({ songId }: { songId: string }): ReactElement | null {
  const uri = useDeviceCover(songId);
  return uri === null ? null : (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}

const Frame = styled.View<{ $radius: number; $background: string }>`
  align-self: center;
  overflow: hidden;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ $background }) => $background};
`;
