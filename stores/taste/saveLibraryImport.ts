import { createUuid } from '../../domain/createUuid';
import type { LibraryImportResult } from '../../domain/library/importLibrary';
import { encodeLibraryContent } from '../../domain/taste/libraryContent';
import { ApiError } from '../../model/errors';
import {
  MAX_LIBRARY_CONTENT_LENGTH,
  MAX_LIBRARY_IMPORT_COUNT,
  MAX_LIBRARY_NAME_LENGTH,
} from '../../model/library';
import { StorageFullError } from '../sync/StorageFullError';
import type { TasteRecordStores } from '../sync/TasteRecordStores';

/** Replaces the import `replacedId`, or else one with the same songs. Throws ApiError and then changes nothing. */
export function saveLibraryImport(
  libraryImports: TasteRecordStores['libraryImports'],
  name: string,
  result: LibraryImportResult,
  replacedId?: string,
): void {
  const { items, saveItem } = libraryImports.getState();
  const content = encodeLibraryContent(result.content);
  const replacedImport =
    items.find(item => item.id === replacedId) ??
    items.find(item => item.content === content);
  if (!replacedImport && items.length >= MAX_LIBRARY_IMPORT_COUNT) {
    throw new ApiError(
      'quota_exceeded',
      `Instep keeps up to ${MAX_LIBRARY_IMPORT_COUNT} imports. Remove one to make room.`,
    );
  }
  if (content.length > MAX_LIBRARY_CONTENT_LENGTH) {
    throw new ApiError(
      'payload_too_large',
      'This library is too big to keep. Import it in two parts.',
    );
  }
  const isStored = saveItem({
    id: replacedImport?.id ?? createUuid(),
    createdAt: new Date().toISOString(),
    name: name.slice(0, MAX_LIBRARY_NAME_LENGTH),
    songCount: result.songCount,
    artistCount: result.artistCount,
    matchedSongCount: result.content.songs.length,
    matchedArtistCount: result.content.artists.length,
    content,
  });
  if (!isStored) {
    throw new StorageFullError();
  }
}
