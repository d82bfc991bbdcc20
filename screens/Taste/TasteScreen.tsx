import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import {
  SegmentedControl,
  type SegmentedOption,
} from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { LikedSongList } from '../../components/taste/LikedSongList';
import type { ScreenProps } from '../../navigation/routes';
import { Column, Gutter } from '../../theme/layout';
import { BlockedList } from './BlockedList';
import { LikedArtistList } from './LikedArtistList';

type ListName = 'artists' | 'songs' | 'blocked';

const LIST_OPTIONS: SegmentedOption<ListName>[] = [
  { value: 'artists', label: 'Artists' },
  { value: 'songs', label: 'Songs' },
  { value: 'blocked', label: 'Blocked' },
];

export function TasteScreen({
  navigation,
  route,
}: ScreenProps<'Taste'>): ReactElement {
  const [listName, setListName] = useState<ListName>(
    route.params?.list === 'blocked' ? 'blocked' : 'artists',
  );
  const footers = {
    artists: (
      <Button
        variant="primary"
        label="Pick artists"
        onPress={() => navigation.navigate('ArtistPicker')}
      />
    ),
    songs: (
      <Button
        variant="primary"
        label="Bring your library"
        onPress={() => navigation.navigate('LibraryImport')}
      />
    ),
    blocked: null,
  };
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Your taste" />}
      footer={footers[listName]}
    >
      <Column $grow $gap="md">
        <Gutter>
          <SegmentedControl<ListName>
            label="List"
            options={LIST_OPTIONS}
            value={listName}
            onChange={setListName}
          />
        </Gutter>
        {listName === 'artists' && <LikedArtistList />}
        {listName === 'songs' && <LikedSongList />}
        {listName === 'blocked' && <BlockedList />}
      </Column>
    </Screen>
  );
}
