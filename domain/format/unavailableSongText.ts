import type { UnavailableReason } from '../playback/audioSource';
import { formatCount } from './numbers';

export function describeUnavailableSongs(
  reason: UnavailableReason,
  songCount: number,
): { message: string; detail: string } {
  const songs = formatCount(songCount, 'song');
  const [be, files, them] =
    songCount === 1 ? ['is', 'file', 'it'] : ['are', 'files', 'them'];
  switch (reason) {
    case 'otherDevice':
      return {
        message: `${songs} ${be}n't on this device.`,
        detail: `Use the one that has the ${files}, or add ${them} to My music.`,
      };
    case 'fileProblem':
      return {
        message: `${formatCount(songCount, 'file')} ${be} missing or won't play.`,
        detail: `Add ${them} to My music again.`,
      };
    case 'deletedUpload':
      return {
        message: `${songs} ${be} no longer in your uploads.`,
        detail: `Listen plays without ${them}.`,
      };
  }
}
