import uuidModule from 'react-native-uuid';

// The package is CommonJS with `exports.default`, which bundlers unwrap and Node does not.
const uuid =
  (uuidModule as { default?: typeof uuidModule }).default ?? uuidModule;

/** Returns an id for a local record. It uses Math.random, so it must not be used as a secret. */
export function createUuid(): string {
  return uuid.v4();
}
