import uuid from 'react-native-uuid';

/** Returns an id for a local record. It uses Math.random, so it must not be used as a secret. */
export function createUuid(): string {
  return uuid.v4();
}
