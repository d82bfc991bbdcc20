import { ApiError } from '../../model/errors';

export const STORAGE_FULL_MESSAGE =
  'This device is out of storage. Free some space and try again.';

/** A write to the KeyValueStore failed. It is an ApiError so that screens show its message. */
export class StorageFullError extends ApiError {
  constructor() {
    super('internal_error', STORAGE_FULL_MESSAGE);
  }
}
