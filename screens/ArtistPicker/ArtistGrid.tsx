import { memo, type ReactElement } from 'react';
import styled, { css } from 'styled-components/native';
import { useStore } from 'zustand';
import { CoverArt } from '../../components/CoverArt';
import { Icon } from '../../components/Icon';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { getArtistVerdict } from '../../domain/taste/UserTaste';
import type { Artist } from '../../model/song';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { FONT_SIZES, RADII, SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';

const SKELETON_TILE_COUNT = 12;
const PORTRAIT_SIZE = 92;

interface ArtistGridProps {
  artists: Artist[];
  /** Its identity must be stable, or every tile renders on each pick. */
  onChange(artist: Artist, isLiked: boolean): void;
}

export function ArtistGrid({
  artists,
  onChange,
}: ArtistGridProps): ReactElement {
  return (
    <Row $wrap $align="flex-start">
      {artists.map(artist => (
        <ArtistTile key={artist.id} artist={artist} onChange={onChange} />
      ))}
    </Row>
  );
}

export function ArtistGridSkeleton(): ReactElement {
  const { columnCount, portraitSize } = useGridLayout();
  return (
    <Skeleton label="Loading artists">
      <Row $wrap>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <SkeletonTile key={index} $columnCount={columnCount}>
            <SkeletonPortrait $width={portraitSize} $height={portraitSize} />
            <SkeletonBlock $width="70%" $height={FONT_SIZES.caption} />
          </SkeletonTile>
        ))}
      </Row>
    </Skeleton>
  );
}

const ArtistTile = memo(function ArtistTileView({
  artist,
  onChange,
}: Pick<ArtistGridProps, 'onChange'> & { artist: Artist }): ReactElement {
  const { columnCount, portraitSize } = useGridLayout();
  const verdict = useStore(useStores().taste, taste =>
    getArtistVerdict(taste, artist.id),
  );
  const isLiked = verdict === 'liked';
  return (
    <Tile
      role="checkbox"
      aria-label={
        verdict === 'blocked' ? `${artist.name}, blocked` : artist.name
      }
      aria-checked={isLiked}
      $columnCount={columnCount}
      onPress={() => onChange(artist, !isLiked)}
    >
      <Ring $isSelected={isLiked}>
        <CoverArt
          songId={artist.id}
          artUrl={null}
          size={portraitSize}
          radius={RADII.round}
        />
        {isLiked && (
          <Badge>
            <Icon name="check-bold" color="onAccent" size={SIZES.iconSmall} />
          </Badge>
        )}
      </Ring>
      <Name
        $align="center"
        $weight="medium"
        $color={isLiked ? 'accent' : 'textPrimary'}
        numberOfLines={2}
      >
        {artist.name}
      </Name>
      {verdict === 'blocked' && <Caption $color="error">Blocked</Caption>}
    </Tile>
  );
});

function useGridLayout(): { columnCount: number; portraitSize: number } {
  const { hasLargeText, isNarrow } = useLayoutSize();
  return {
    columnCount: hasLargeText ? 2 : 3,
    portraitSize: isNarrow ? SIZES.coverLarge : PORTRAIT_SIZE,
  };
}

// The width is rounded down, because three widths of 33.33…% can exceed the row and wrap.
const tileStyle = css<{ $columnCount: number }>`
  align-items: center;
  gap: ${SPACING.xs}px;
  width: ${({ $columnCount }) => Math.floor(1000 / $columnCount) / 10}%;
  padding: ${SPACING.xs}px ${SPACING.xs}px ${SPACING.sm}px;
`;

const Tile = styled(Touchable)<{ $columnCount: number }>`
  ${tileStyle}
`;

const SkeletonTile = styled.View<{ $columnCount: number }>`
  ${tileStyle}
`;

const SkeletonPortrait = styled(SkeletonBlock)`
  margin: ${SPACING.xs}px;
  border-radius: ${RADII.round}px;
`;

const Name = styled(Caption)`
  align-self: stretch;
`;

const Ring = styled.View<{ $isSelected: boolean }>`
  padding: ${SIZES.border}px;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.round}px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

const Badge = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  align-items: center;
  justify-content: center;
  width: ${SIZES.badge}px;
  height: ${SIZES.badge}px;
  border-radius: ${RADII.round}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
