import { AUDIO_FILE_EXTENSIONS } from '../../model/bpm';
import type { FileProblem } from '../../model/deviceSong';

const EXTENSION = /\.([^.]+)$/;
/** A scan lists these too, so that the user learns why they cannot be used. */
const UNPLAYABLE_EXTENSIONS = ['m4p', 'wma', 'ape', 'wv'];
/** The decoder of every platform reads these. */
const UNIVERSAL_EXTENSIONS = ['mp3', 'flac', 'wav'];

/** A name that starts with a dot is hidden, in the trash or a macOS resource fork. */
export function isMusicFileName(name: string): boolean {
  const extension = getExtension(name);
  return (
    !name.startsWith('.') &&
    (AUDIO_FILE_EXTENSIONS.includes(extension) ||
      UNPLAYABLE_EXTENSIONS.includes(extension))
  );
}

export function getBaseName(name: string): string {
  return name.replace(EXTENSION, '');
}

/** Returns why the decoder rejected the file `name`. `durationS` is null when no header was found. */
export function getDecodingProblem(
  name: string,
  durationS: number | null,
): FileProblem {
  return durationS === null || UNIVERSAL_EXTENSIONS.includes(getExtension(name))
    ? 'damaged'
    : 'unsupported';
}

function getExtension(name: string): string {
  return EXTENSION.exec(name)?.[1].toLowerCase() ?? '';
}
