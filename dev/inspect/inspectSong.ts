import { readDeviceSong } from '../../domain/music/readDeviceSong';
import type { DeviceSong } from '../../model/deviceSong';
import { openDiskFile } from '../activities/openDiskFile';

interface SongReport extends Pick<
  DeviceSong,
  'title' | 'artist' | 'durationS' | 'problem'
> {
  taggedBpm: number | null;
}

/** Returns what a device knows of `filePath` before it decodes the audio. */
export async function inspectSong(filePath: string): Promise<SongReport> {
  const content = await openDiskFile(filePath);
  const { name, sizeBytes } = content;
  const { title, artist, durationS, bpm, problem } = await readDeviceSong(
    { path: filePath, name, sizeBytes, isCopy: false },
    content,
  );
  if (durationS === null) {
    throw new Error(`No audio header found in ${name}`);
  }
  return { title, artist, durationS, taggedBpm: bpm, problem };
}
