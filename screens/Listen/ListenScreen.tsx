import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MiniPlayer } from '../../components/player/MiniPlayer';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useStores } from '../../stores/StoresContext';

export function ListenScreen(): ReactElement {
  const playlist = useStore(useStores().player.listen, state => state.playlist);
  return (
    <Screen
      header={<StackHeader dismissal="minimize" title={playlist?.title} />}
    >
      <MiniPlayer onOpen={() => undefined} />
    </Screen>
  );
}
