export type SongOrigin = 'catalog' | 'upload' | 'device';

/** The index of the version digit in a UUID string. */
const UUID_VERSION_INDEX = 14;
/** RFC 9562 leaves version 8 to applications. The server's ids have version 4. */
const DEVICE_UUID_VERSION = '8';

/**
 * The id carries the origin, so that it is also known for a like, a block or a seed, and survives
 * a client that drops unknown fields.
 */
export function isDeviceSongId(songId: string): boolean {
  return songId[UUID_VERSION_INDEX] === DEVICE_UUID_VERSION;
}

/** Returns `uuid` with the version that marks a song on a device. */
export function toDeviceSongId(uuid: string): string {
  return (
    uuid.slice(0, UUID_VERSION_INDEX) +
    DEVICE_UUID_VERSION +
    uuid.slice(UUID_VERSION_INDEX + 1)
  );
}

/** Takes the fields of a Song or a Track. `isPrivate` is true for an upload and for a device song. */
export function getSongOrigin(songId: string, isPrivate: boolean): SongOrigin {
  if (isDeviceSongId(songId)) {
    return 'device';
  }
  return isPrivate ? 'upload' : 'catalog';
}
