import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { View } from 'react-native';
import { createFakeSensors } from '../../dev/golf/createFakeSensors';
import { FakeApiClient } from '../../dev/fakeApi/FakeApiClient';
import type { Song } from '../../model/song';
import { SheetView } from '../../native/SheetView';
import { ListenerSet } from '../../services/ListenerSet';
import { createFakeMusicServices } from '../fakes/createFakeMusicServices';
import { FakeAccelerometer } from '../fakes/FakeAccelerometer';
import { FakeAudioPlayer } from '../fakes/FakeAudioPlayer';
import { FakeAudioRecorder } from '../fakes/FakeAudioRecorder';
import { FakeDownloadFiles } from '../fakes/FakeDownloadFiles';
import { FakeExportService } from '../fakes/FakeExportService';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { MemoryStore } from '../fakes/MemoryStore';

interface TestServicesOptions {
  /** Pass one store to two calls for two devices of one server. */
  serverStore?: MemoryStore;
  /** Replaces the dev catalogue. */
  songs?: Song[];
}

/** One device: FakeApiClient, empty storage, and a mock or fake for each platform capability. */
export function createTestServices({
  serverStore = new MemoryStore(),
  songs,
}: TestServicesOptions = {}) {
  const networkMonitor = new FakeNetworkMonitor();
  return {
    ...createFakeMusicServices(),
    ...createFakeSensors(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    accelerometer: new FakeAccelerometer(),
    api: new FakeApiClient(
      { serverUrl: 'https://instep.test', serverStore, networkMonitor },
      songs,
    ),
    audioPlayer: new FakeAudioPlayer(networkMonitor),
    audioRecorder: new FakeAudioRecorder(),
    authBrowser: { runFlow: jest.fn() },
    downloadFiles: new FakeDownloadFiles(networkMonitor),
    exportService: new FakeExportService(networkMonitor),
    filePicker: {
      pickFiles: jest.fn().mockResolvedValue([]),
      subscribeToReceivedFiles: jest.fn(() => () => undefined),
    },
    foregroundMonitor: new ListenerSet<boolean>(),
    keyValueStore: new MemoryStore(),
    loadThumbnail: jest.fn(),
    networkMonitor,
    permissionService: {
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    shareService: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn().mockResolvedValue(undefined),
      saveFile: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
    },
    GradientView: () => <View testID="gradient" />,
    OverlayView: TrueSheetOverlay,
    SheetView,
    playHaptic: jest.fn(),
  };
}
