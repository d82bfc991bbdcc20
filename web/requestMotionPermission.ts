import type { PermissionStatus } from '../services/PermissionService';

/** Only Safari asks, and only during a user gesture. */
export async function requestMotionPermission(): Promise<PermissionStatus> {
  if (typeof DeviceMotionEvent === 'undefined') {
    return 'unavailable';
  }
  if (
    'requestPermission' in DeviceMotionEvent &&
    typeof DeviceMotionEvent.requestPermission === 'function'
  ) {
    const state = await DeviceMotionEvent.requestPermission().catch(
      () => 'denied',
    );
    return state === 'granted' ? 'granted' : 'denied';
  }
  return 'granted';
}
