import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import {
  SegmentedControl,
  type SegmentedOption,
} from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { LikedSongList } from '../../components/taste/LikedSongList';
import type { MusicListName, ScreenProps } from '../../navigation/routes';
import { Column, Gutter } from '../../theme/layout';
import { AddMusicButton } from './device/AddMusicButton';
import { DeviceButtons } from './device/DeviceButtons';
import { DeviceSongList } from './device/DeviceSongList';
import { LikedButtons } from './LikedButtons';
import { UploadButtons } from './uploads/UploadButtons';
import { UploadedSongList } from './uploads/UploadedSongList';

const LIST_OPTIONS: SegmentedOption<MusicListName>[] = [
  { value: 'device', label: 'This device' },
  { value: 'liked', label: 'Liked' },
  { value: 'uploads', label: 'Uploads' },
];

const PANELS = {
  device: { List: DeviceSongList, Buttons: DeviceButtons },
  liked: { List: LikedSongList, Buttons: LikedButtons },
  uploads: { List: UploadedSongList, Buttons: UploadButtons },
};

export function MyMusicScreen({
  navigation,
  route,
}: ScreenProps<'MyMusic'>): ReactElement {
  const listName = route.params?.list ?? 'device';
  const { List, Buttons } = PANELS[listName];
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader title="My music">
          {listName === 'device' && <AddMusicButton />}
        </StackHeader>
      }
      footer={<Buttons />}
    >
      <Column $grow $gap="md">
        <Gutter>
          <SegmentedControl
            label="List"
            options={LIST_OPTIONS}
            value={listName}
            onChange={list => navigation.setParams({ list })}
          />
        </Gutter>
        <List />
      </Column>
    </Screen>
  );
}
