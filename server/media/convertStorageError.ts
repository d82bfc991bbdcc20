import { ApiError } from '../../model/errors';

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** Returns an ApiError for a full file system, and any other `error` unchanged. */
export function convertStorageError(error: unknown): unknown {
  const { code = '' } = error as NodeJS.ErrnoException;
  return STORAGE_FULL_CODES.includes(code)
    ? new ApiError(
        'service_unavailable',
        "Instep's storage is full, so the song wasn't saved. Try again later.",
      )
    : error;
}
