import { memo, useState, type ReactElement } from 'react';
import { CoverArt } from '../../components/CoverArt';
import { IconButton } from '../../components/IconButton';
import { SearchSheet } from '../../components/SearchSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { Slider } from '../../components/Slider';
import { SongRow } from '../../components/SongRow';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../components/useToasts';
import type { Song } from '../../model/song';
import { MAX_SEED_COUNT } from '../../model/tuning';
import { useSongs, useSongSearch } from '../../stores/catalogQueries';
import { useDeviceSongSearch } from '../../stores/music/deviceMusicQueries';
import { Card, Column, Row } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import type { TuningSectionProps } from './TuningSectionProps';

const TASTE_RANGE_PCT = { min: 0, max: 100, step: 5 };

export const SeedSection = memo(function SeedSectionView({
  seedSongIds,
  tastePct,
  deviceSongsOnly,
  onChange,
}: TuningSectionProps<
  'seedSongIds' | 'tastePct' | 'deviceSongsOnly'
>): ReactElement {
  const { data: songs } = useSongs(seedSongIds);
  const { showToast } = useToasts();
  const [isSearching, setIsSearching] = useState(false);

  function openSearch(): void {
    if (seedSongIds.length >= MAX_SEED_COUNT) {
      showToast(`Maximum ${MAX_SEED_COUNT}`);
    } else {
      setIsSearching(true);
    }
  }

  function addSeed(songId: string): void {
    setIsSearching(false);
    onChange({ seedSongIds: [...new Set([...seedSongIds, songId])] });
  }

  return (
    <Column>
      <SectionHeader
        title="Sounds like"
        detail={`${seedSongIds.length} of ${MAX_SEED_COUNT}`}
      >
        <TextButton
          label="Add"
          accessibilityLabel="Add seed song"
          onPress={openSearch}
        />
      </SectionHeader>
      {seedSongIds.length === 0 ? (
        <Caption>
          Pick songs to steer the sound. They stay out of the mix.
        </Caption>
      ) : (
        <Card $padding="md" $gap="xs">
          {seedSongIds.map((songId, index) => (
            <SeedRow
              key={songId}
              song={
                songs?.find(({ id }) => id === songId) ?? {
                  id: songId,
                  title: `Seed song ${index + 1}`,
                  artist: '',
                  artUrl: null,
                }
              }
              onRemove={() =>
                onChange({
                  seedSongIds: seedSongIds.filter(id => id !== songId),
                })
              }
            />
          ))}
          <Slider
            label="Taste"
            valueText={`${tastePct}%`}
            value={tastePct}
            {...TASTE_RANGE_PCT}
            scaleLabels={['A hint', 'Just like these']}
            onChange={value => onChange({ tastePct: value })}
          />
        </Card>
      )}
      {isSearching && (
        <SearchSheet
          title="Add a seed song"
          searchLabel="Search songs"
          useSearch={deviceSongsOnly ? useDeviceSongSearch : useSongSearch}
          renderResult={song => (
            <SongRow
              key={song.id}
              song={song}
              onPress={() => addSeed(song.id)}
            />
          )}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Column>
  );
});

interface SeedRowProps {
  song: Pick<Song, 'id' | 'title' | 'artist' | 'artUrl'>;
  onRemove(): void;
}

function SeedRow({ song, onRemove }: SeedRowProps): ReactElement {
  return (
    <Row $gap="md">
      <CoverArt songId={song.id} artUrl={song.artUrl} size={SIZES.coverSmall} />
      <Column $grow>
        <Body $weight="medium" numberOfLines={2}>
          {song.title}
        </Body>
        <Caption numberOfLines={1}>{song.artist}</Caption>
      </Column>
      <IconButton
        icon="close"
        color="textSecondary"
        label={`Remove ${song.title}`}
        onPress={onRemove}
      />
    </Row>
  );
}
