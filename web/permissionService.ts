import type { PermissionService } from '../services/PermissionService';

/** The web client uses only the microphone. */
export const permissionService: PermissionService = {
  async requestPermission(permission) {
    if (permission !== 'microphone') {
      return 'unavailable';
    }
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError'
        ? 'denied'
        : 'unavailable';
    }
  },
};
