import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EntranceSequence } from '../../components/Entrance';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/routes';
import { usePlaylist } from '../../stores/usePlaylist';
import { PlaylistContent } from './PlaylistContent';

export function PlaylistDetailScreen({
  navigation,
  route,
}: ScreenProps<'PlaylistDetail'>): ReactElement {
  const playlist = usePlaylist(route.params.playlistId);
  if (playlist) {
    return (
      <EntranceSequence
        key={playlist.id}
        isEnabled={route.params.from === 'generation'}
      >
        <PlaylistContent playlist={playlist} />
      </EntranceSequence>
    );
  }
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        illustration="playlist-remove"
        title="This playlist isn't here"
        message="It was deleted or replaced, or it belongs to another account."
      >
        <Button
          variant="primary"
          label="Open the Shelf"
          onPress={() => navigation.popTo('Tabs', { screen: 'Shelf' })}
        />
      </EmptyState>
    </Screen>
  );
}
