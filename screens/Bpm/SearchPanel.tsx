import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { ButtonRow } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExpandableSongRow } from '../../components/ExpandableSongRow';
import { ScrollPanel } from '../../components/ScrollPanel';
import { SearchField } from '../../components/SearchField';
import { SearchResults } from '../../components/SearchResults';
import { SeedChip } from '../../components/SeedChip';
import { hasErrorCode } from '../../model/errors';
import type { Song } from '../../model/song';
import { useSongSearch } from '../../stores/catalogQueries';
import { useDeviceSongSearch } from '../../stores/music/deviceMusicQueries';
import { Column, Gutter } from '../../theme/layout';
import { SPACING } from '../../theme/themes';
import { AddToPlaylistButton } from '../PlaylistDetail/AddToPlaylistButton';
import { BuildButton } from './BuildButton';
import { OctavePicker } from './OctavePicker';

interface SearchPanelProps {
  text: string;
  onChangeText(text: string): void;
}

export function SearchPanel({
  text,
  onChangeText,
}: SearchPanelProps): ReactElement {
  const search = useSongSearch(text);
  const needsConnection = hasErrorCode(search.error, 'network_unavailable');
  const deviceSearch = useDeviceSongSearch(needsConnection ? text : '');
  const [expandedSongId, setExpandedSongId] = useState<string | null>(null);

  function expandSong(songId: string | null): void {
    Keyboard.dismiss();
    setExpandedSongId(songId);
  }

  function renderSong(song: Song): ReactElement {
    return (
      <ExpandableSongRow
        key={song.id}
        song={song}
        expandedSongId={expandedSongId}
        onExpand={expandSong}
      >
        <SongActions song={song} />
      </ExpandableSongRow>
    );
  }

  return (
    <>
      <FieldArea>
        <SearchField
          label="Song or artist"
          value={text}
          onChange={onChangeText}
        />
      </FieldArea>
      <ScrollPanel>
        {text.trim() === '' ? (
          <EmptyState
            illustration="magnify"
            title="Look up a song's tempo"
            message="Type a title, an artist or both. The spelling doesn't have to be perfect."
          />
        ) : (
          <>
            <SearchResults search={search} renderResult={renderSong} />
            {needsConnection && (
              <Column>{deviceSearch.data?.map(renderSong)}</Column>
            )}
          </>
        )}
      </ScrollPanel>
    </>
  );
}

function SongActions({ song }: { song: Song }): ReactElement {
  const [factor, setFactor] = useState(1);
  return (
    <>
      <OctavePicker
        measuredBpm={song.bpm}
        measuredLabel="Original"
        factor={factor}
        onChange={setFactor}
      />
      <ButtonRow>
        <SeedChip songId={song.id} />
        <BuildButton bpm={song.bpm * factor} />
      </ButtonRow>
      <AddToPlaylistButton song={song} />
    </>
  );
}

const FieldArea = styled(Gutter)`
  margin-top: ${SPACING.md}px;
`;
