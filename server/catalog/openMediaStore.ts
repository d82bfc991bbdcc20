import { parseEnvironment, serverEnvironmentSchema } from '../environment';
import {
  createDirectoryMediaStore,
  type MediaStore,
} from '../media/MediaStore';

/** Returns the store at MEDIA_DIRECTORY, for a `catalog` subcommand. */
export function openMediaStore(): MediaStore {
  const { MEDIA_DIRECTORY } = parseEnvironment(
    serverEnvironmentSchema.pick({ MEDIA_DIRECTORY: true }),
    process.env,
  );
  return createDirectoryMediaStore(MEDIA_DIRECTORY);
}
