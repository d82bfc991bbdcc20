import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { HttpApiClient } from '../services/api/HttpApiClient';
import { HttpTransport } from '../services/api/HttpTransport';
import type { AppServices } from '../services/AppServices';
import { createHttpExportService } from '../services/httpExportService';
import { accelerometer } from './accelerometer';
import { createNativeAudioPlayer } from './audio/createNativeAudioPlayer';
import { authBrowser } from './authBrowser';
import { createDownloadFiles } from './createDownloadFiles';
import { createNativeAudioRecorder } from './createNativeAudioRecorder';
import { filePicker } from './filePicker';
import { foregroundMonitor } from './foregroundMonitor';
import { swingServices } from './golf/swingServices';
import { GradientView } from './GradientView';
import { createKeychainTokenStore } from './keychainTokenStore';
import { loadThumbnail } from './loadThumbnail';
import { createMmkvStore } from './mmkvStore';
import { createNativeMusicServices } from './music/createNativeMusicServices';
import { createNetworkMonitor } from './networkMonitor';
import { permissionService } from './permissionService';
import { playHaptic } from './playHaptic';
import { shareService } from './shareService';
import { SheetView } from './SheetView';

export function createNativeServices(serverUrl: string): AppServices {
  const transport = new HttpTransport(serverUrl, createKeychainTokenStore());
  const keyValueStore = createMmkvStore('instep');
  return {
    ...createNativeMusicServices(),
    ...swingServices,
    accelerometer,
    api: new HttpApiClient(transport),
    audioPlayer: createNativeAudioPlayer(transport),
    audioRecorder: createNativeAudioRecorder(),
    authBrowser,
    downloadFiles: createDownloadFiles(transport),
    exportService: createHttpExportService(transport, keyValueStore),
    filePicker,
    foregroundMonitor,
    keyValueStore,
    loadThumbnail,
    networkMonitor: createNetworkMonitor(),
    permissionService,
    shareService,
    GradientView,
    OverlayView: TrueSheetOverlay,
    SheetView,
    playHaptic,
  };
}
