import type { UnavailableReason } from '../playback/audioSource';
import { formatCount } from './numbers';

const SINGULAR = { verb: 'is', fileNoun: 'file', pronoun: 'it' };
const PLURAL = { verb: 'are', fileNoun: 'files', pronoun: 'them' };

export function describeUnavailableSongs(
  reason: UnavailableReason,
  songCount: number,
): { message: string; detail: string } {
  const songs = formatCount(songCount, 'song');
  const { verb, fileNoun, pronoun } = songCount === 1 ? SINGULAR : PLURAL;
  switch (reason) {
    case 'otherDevice':
      return {
        message: `${songs} ${verb}n't on this device.`,
        detail: `Use the one that has the ${fileNoun}, or add ${pronoun} to My music.`,
      };
    case 'fileProblem':
      return {
        message: `${formatCount(songCount, 'file')} ${verb} missing or won't play.`,
        detail: `Add ${pronoun} to My music again.`,
      };
    case 'deletedUpload':
      return {
        message: `${songs} ${verb} no longer in your uploads.`,
        detail: `Listen plays without ${pronoun}.`,
      };
  }
}
