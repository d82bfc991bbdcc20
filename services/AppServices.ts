import type { ComponentType, PropsWithChildren } from 'react';
import type { ApiClient } from './api/ApiClient';
import type { AudioPlayer } from './AudioPlayer';
import type { AudioRecorder } from './AudioRecorder';
import type { AuthBrowser } from './AuthBrowser';
import type { DownloadFiles } from './DownloadFiles';
import type { ExportService } from './ExportService';
import type { FilePicker } from './FilePicker';
import type { ForegroundMonitor } from './ForegroundMonitor';
import type { GradientViewProps } from './GradientView';
import type { HapticKind } from './HapticKind';
import type { KeyValueStore } from './KeyValueStore';
import type { Accelerometer } from './MotionSource';
import type { MusicServices } from './MusicServices';
import type { NetworkMonitor } from './NetworkMonitor';
import type { PermissionService } from './PermissionService';
import type { ShareService } from './ShareService';
import type { SheetViewProps } from './SheetView';
import type { SwingServices } from './SwingServices';
import type { LoadThumbnail } from './Thumbnail';

/** Every platform capability that the app uses. An optional one is absent where the platform lacks it. */
export interface AppServices extends MusicServices, SwingServices {
  accelerometer: Accelerometer;
  api: ApiClient;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  authBrowser: AuthBrowser;
  downloadFiles: DownloadFiles;
  exportService: ExportService;
  filePicker: FilePicker;
  foregroundMonitor: ForegroundMonitor;
  keyValueStore: KeyValueStore;
  loadThumbnail: LoadThumbnail;
  networkMonitor: NetworkMonitor;
  permissionService: PermissionService;
  shareService: ShareService;
  GradientView: ComponentType<GradientViewProps>;
  /** Fills the window above every sheet. Touches outside its children pass through it. */
  OverlayView: ComponentType<PropsWithChildren>;
  SheetView: ComponentType<SheetViewProps>;
  /** Absent in a browser. */
  playHaptic?(kind: HapticKind): void;
}
