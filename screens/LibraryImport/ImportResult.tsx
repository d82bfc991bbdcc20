import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScrollPanel } from '../../components/ScrollPanel';
import { SectionHeader } from '../../components/SectionHeader';
import { TasteRow } from '../../components/taste/TasteRow';
import { TempoFitCard } from '../../components/taste/TempoFitCard';
import { formatCount } from '../../domain/format/numbers';
import type { LibraryImportResult } from '../../domain/library/importLibrary';
import type { Navigation } from '../../navigation/routes';
import { Column } from '../../theme/layout';
import { Caption, Title } from '../../theme/text';

const TOP_ARTIST_COUNT = 3;

export function ImportResult({
  result,
}: {
  result: LibraryImportResult;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { songs, artists } = result.content;
  const topArtists = [...artists]
    .sort((first, second) => second.songCount - first.songCount)
    .slice(0, TOP_ARTIST_COUNT);
  return (
    <ScrollPanel
      footer={
        <Button
          variant="primary"
          label="Build a playlist"
          onPress={() => navigation.popTo('Tabs', { screen: 'Build' })}
        />
      }
    >
      <Column $gap="xs">
        <Title>Your music is in</Title>
        <Caption role="status">{describeSongs(result)}</Caption>
      </Column>
      {songs.length > 0 && <TempoFitCard songs={songs} />}
      {artists.length > 0 && (
        <Column $gap="xs">
          <SectionHeader
            title={`${formatCount(artists.length, 'artist')} found`}
          />
          <Caption>
            Playlists now lean towards them and others like them.
          </Caption>
          <Column>
            {topArtists.map(({ id, name, songCount }) => (
              <TasteRow
                key={id}
                kind="artist"
                id={id}
                name={name}
                detail={`${formatCount(songCount, 'song')} in your library`}
              />
            ))}
          </Column>
        </Column>
      )}
    </ScrollPanel>
  );
}

function describeSongs({
  content,
  songCount,
  skippedCount,
}: LibraryImportResult): string {
  const matchedCount = content.songs.length;
  const matchText =
    matchedCount === 0
      ? 'Instep doesn’t have these songs yet, but it has others by their artists.'
      : `Instep found ${matchedCount.toLocaleString('en')} of ${formatCount(songCount, 'song')} and added ${matchedCount === 1 ? 'it' : 'them'} to your likes.`;
  return skippedCount === 0
    ? matchText
    : `${matchText} It skipped ${formatCount(skippedCount, 'item')} without a title or an artist.`;
}
