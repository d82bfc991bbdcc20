import { HttpApiClient } from '../services/api/HttpApiClient';
import { HttpTransport } from '../services/api/HttpTransport';
import type { AppServices } from '../services/AppServices';
import { createHttpExportService } from '../services/httpExportService';
import { accelerometer } from './accelerometer';
import { createWebAudioPlayer } from './audio/createWebAudioPlayer';
import { audioRecorder } from './audioRecorder';
import { authBrowser } from './authBrowser';
import { createDownloadFiles } from './createDownloadFiles';
import { filePicker } from './filePicker';
import { swingServices } from './golf/swingServices';
import { GradientView } from './GradientView';
import { loadThumbnail } from './loadThumbnail';
import { createLocalStore } from './localStore';
import { foregroundMonitor, networkMonitor } from './monitors';
import { musicServices } from './music/musicServices';
import { OverlayView } from './OverlayView';
import { permissionService } from './permissionService';
import { shareService } from './shareService';
import { SheetView } from './SheetView';
import { tokenStore } from './tokenStore';

export function createWebServices(): AppServices {
  const transport = new HttpTransport(window.location.origin, tokenStore);
  const keyValueStore = createLocalStore('instep');
  return {
    ...musicServices,
    ...swingServices,
    accelerometer,
    api: new HttpApiClient(transport),
    audioPlayer: createWebAudioPlayer(transport),
    audioRecorder,
    authBrowser,
    downloadFiles: createDownloadFiles(transport),
    exportService: createHttpExportService(transport, keyValueStore),
    filePicker,
    foregroundMonitor,
    keyValueStore,
    loadThumbnail,
    networkMonitor,
    permissionService,
    shareService,
    GradientView,
    OverlayView,
    SheetView,
  };
}
