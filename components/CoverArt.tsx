import { memo, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled from 'styled-components/native';
import { isDeviceSongId } from '../domain/song/songOrigin';
import { resolveUrl } from '../services/api/resolveUrl';
import { useServices } from '../services/ServicesContext';
import { useDeviceCover } from '../stores/music/deviceMusicQueries';
import { COVER_PALETTES } from '../theme/colors';
import { RADII } from '../theme/themes';
import { COVER_PATTERNS } from './coverPatterns';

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
  const hash = hashText(songId);
  // The two lengths are coprime, so every combination occurs.
  const palette = COVER_PALETTES[hash % COVER_PALETTES.length];
  const layers = COVER_PATTERNS[hash % COVER_PATTERNS.length];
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

function hashText(text: string): number {
  const prime = 1_000_003;
  return Array.from(text).reduce(
    (hash, character) => (hash * 131 + character.charCodeAt(0)) % prime,
    0,
  );
}

const Frame = styled.View<{ $radius: number; $background: string }>`
  align-self: center;
  overflow: hidden;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ $background }) => $background};
`;
