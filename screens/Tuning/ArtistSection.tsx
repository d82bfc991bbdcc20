import { memo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { ListPanel, ListRow } from '../../components/ListRow';
import { SearchSheet } from '../../components/SearchSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/Slider';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../components/useToasts';
import { formatCount } from '../../domain/format/numbers';
import { getArtistVerdict } from '../../domain/taste/UserTaste';
import type { SongCountResponse } from '../../model/generation';
import type { Artist } from '../../model/song';
import {
  MAX_FAVOURED_ARTIST_COUNT,
  type FavouredArtist,
} from '../../model/tuning';
import { useArtistSearch } from '../../stores/catalogQueries';
import { useDeviceArtistSearch } from '../../stores/music/deviceMusicQueries';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Body, Caption, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { SPACING } from '../../theme/themes';
import type { TuningSectionProps } from './TuningSectionProps';

const DEFAULT_WEIGHT = 0.7;
const WEIGHT_RANGE_PCT = { min: 10, max: 100, step: 10 };

interface ArtistSectionProps extends TuningSectionProps<
  'artists' | 'deviceSongsOnly'
> {
  /** Undefined until the songs are counted. */
  songCounts: SongCountResponse['artists'] | undefined;
}

export const ArtistSection = memo(function ArtistSectionView({
  artists,
  songCounts,
  deviceSongsOnly,
  onChange,
}: ArtistSectionProps): ReactElement {
  const { showToast } = useToasts();
  const [isSearching, setIsSearching] = useState(false);

  function openSearch(): void {
    if (artists.length >= MAX_FAVOURED_ARTIST_COUNT) {
      showToast(`Maximum ${MAX_FAVOURED_ARTIST_COUNT}`);
    } else {
      setIsSearching(true);
    }
  }

  function addArtist(artist: Artist): void {
    setIsSearching(false);
    if (!artists.some(({ id }) => id === artist.id)) {
      onChange({
        artists: [...artists, { ...artist, weight: DEFAULT_WEIGHT }],
      });
    }
  }

  return (
    <Column>
      <SectionHeader title="Artists">
        <TextButton
          label="Add"
          accessibilityLabel="Add artist"
          onPress={openSearch}
        />
      </SectionHeader>
      <Column $gap="sm">
        {artists.length === 0 && (
          <Caption>Lean the mix towards artists you love.</Caption>
        )}
        {artists.map(artist => (
          <ArtistCard
            key={artist.id}
            artist={artist}
            songCount={
              songCounts?.find(({ id }) => id === artist.id)?.songCount
            }
            onChangeWeight={weight =>
              onChange({
                artists: artists.map(other =>
                  other === artist ? { ...artist, weight } : other,
                ),
              })
            }
            onRemove={() =>
              onChange({ artists: artists.filter(other => other !== artist) })
            }
          />
        ))}
      </Column>
      {isSearching && (
        <SearchSheet
          title="Add an artist"
          searchLabel="Search artists"
          useSearch={deviceSongsOnly ? useDeviceArtistSearch : useArtistSearch}
          renderResult={artist => (
            <ListRow
              key={artist.id}
              icon="account-music-outline"
              label={artist.name}
              onPress={() => addArtist(artist)}
            />
          )}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Column>
  );
});

interface ArtistCardProps {
  artist: FavouredArtist;
  songCount: number | undefined;
  onChangeWeight(weight: number): void;
  onRemove(): void;
}

function ArtistCard({
  artist,
  songCount,
  onChangeWeight,
  onRemove,
}: ArtistCardProps): ReactElement {
  const isBlocked = useStore(
    useStores().taste,
    taste => getArtistVerdict(taste, artist.id) === 'blocked',
  );
  const weightPct = Math.round(artist.weight * 100);
  return (
    <ListPanel>
      <Row $gap="xs">
        <ArtistName $grow>
          <Body $weight="medium">{artist.name}</Body>
          {songCount !== undefined && (
            <Caption $color={songCount === 0 ? 'warning' : 'textSecondary'}>
              {isBlocked
                ? 'Blocked in Your taste'
                : formatFittingCount(songCount)}
            </Caption>
          )}
        </ArtistName>
        <Caption maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          Lean {weightPct}%
        </Caption>
        <IconButton
          icon="close"
          color="textSecondary"
          label={`Remove ${artist.name}`}
          onPress={onRemove}
        />
      </Row>
      <Slider
        label={`Lean towards ${artist.name}`}
        valueText={`${weightPct}%`}
        value={weightPct}
        {...WEIGHT_RANGE_PCT}
        onChange={value => onChangeWeight(value / 100)}
      />
    </ListPanel>
  );
}

function formatFittingCount(songCount: number): string {
  if (songCount === 0) {
    return 'No songs fit';
  }
  return `${formatCount(songCount, 'song')} ${songCount === 1 ? 'fits' : 'fit'}`;
}

const ArtistName = styled(Column)`
  padding-top: ${SPACING.sm}px;
`;
