import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  type Permission as NativePermission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionService,
  PermissionStatus,
} from '../services/PermissionService';

/** Android 13 split the storage permission by media type. */
const MEDIA_PERMISSION_API_LEVEL = 33;

/** Neither platform has a runtime permission for the raw accelerometer and gyroscope. */
const NATIVE_PERMISSIONS: Partial<Record<Permission, NativePermission>> =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        music:
          Number(Platform.Version) >= MEDIA_PERMISSION_API_LEVEL
            ? PERMISSIONS.ANDROID.READ_MEDIA_AUDIO
            : PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
      };

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export const permissionService: PermissionService = {
  async requestPermission(permission) {
    const nativePermission = NATIVE_PERMISSIONS[permission];
    return nativePermission
      ? STATUSES[await request(nativePermission)]
      : 'granted';
  },
  openSettings: () => openSettings(),
};
