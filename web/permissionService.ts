import type { PermissionService } from '../services/PermissionService';
import { requestMotionPermission } from './requestMotionPermission';

export const permissionService: PermissionService = {
  async requestPermission(permission) {
    if (permission === 'motion') {
      return requestMotionPermission();
    }
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: permission === 'microphone',
        video: permission === 'camera',
      });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError'
        ? 'denied'
        : 'unavailable';
    }
  },
};
