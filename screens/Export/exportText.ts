import type { IconName } from '../../components/Icon';
import type { ExportPlan } from '../../domain/export/planExport';
import { formatCount } from '../../domain/format/numbers';
import { formatMinutes } from '../../domain/format/time';
import type { Connection, ExportJob } from '../../model/export';
import type { Mode } from '../../model/playlist';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../model/streamingService';

export const CONNECTION_LABELS: Record<Connection['status'], string> = {
  connected: 'Connected',
  not_connected: 'Not connected',
  expired: 'Connection expired',
};

export const MODE_NOUNS: Record<Mode, string> = {
  tempo: 'workout',
  run: 'run',
  golf: 'practice',
  ride: 'ride',
};

const REFUSAL_MESSAGES: Record<StreamingService, string> = {
  spotify:
    "Spotify doesn't let this account use Instep. Use another account, or save a file.",
  appleMusic: 'Check that you have a subscription and that Sync Library is on.',
  youtubeMusic:
    'Check that this account has a YouTube channel and room for another playlist.',
};

export interface FailureText {
  icon: IconName;
  title: string;
  message: string;
  nextStep: { kind: 'connect' | 'resume' | 'saveFile'; label: string };
}

export function describeFailure({ service, failure }: ExportJob): FailureText {
  const name = STREAMING_SERVICE_NAMES[service];
  switch (failure) {
    case 'expired':
      return {
        icon: 'link-variant-off',
        title: 'Connection expired',
        message: `Connect ${name} again, and the export carries on where it stopped.`,
        nextStep: { kind: 'connect', label: `Reconnect ${name}` },
      };
    case 'refused':
      return {
        icon: 'account-cancel-outline',
        title: `${name} refused`,
        message: REFUSAL_MESSAGES[service],
        nextStep: { kind: 'connect', label: 'Connect again' },
      };
    case 'rate_limited':
      return {
        icon: 'timer-sand',
        title: `${name} is busy`,
        message: 'It has had too many requests. Try again in a few minutes.',
        nextStep: { kind: 'resume', label: 'Try again' },
      };
    case 'quota_exceeded':
      return {
        icon: 'calendar-clock',
        title: 'No more exports today',
        message: `${name} takes only so many songs a day. Try again tomorrow to carry on where it stopped, or save a file.`,
        nextStep: { kind: 'resume', label: 'Try again' },
      };
    case 'no_matches':
      return {
        icon: 'music-note-off-outline',
        title: 'No songs found',
        message: `${name} has none of these songs in the version that fits your tempo.`,
        nextStep: { kind: 'saveFile', label: 'Save as a file' },
      };
    default:
      return {
        icon: 'cloud-alert-outline',
        title: `${name} isn't answering`,
        message: 'Try again, and the export carries on where it stopped.',
        nextStep: { kind: 'resume', label: 'Try again' },
      };
  }
}

export function formatJobTitle({ service, status }: ExportJob): string {
  const name = STREAMING_SERVICE_NAMES[service];
  const titles: Record<ExportJob['status'], string> = {
    running: `Exporting to ${name}`,
    completed: `Ready in ${name}`,
    failed: 'Export stopped',
    cancelled: 'Export cancelled',
  };
  return titles[status];
}

export function describeDelay({
  service,
  failure,
  retryAfterS,
}: ExportJob): string {
  const cause = failure === 'rate_limited' ? 'is busy' : "isn't answering";
  const delayS = retryAfterS ?? 0;
  const delay = delayS < 60 ? 'a moment' : formatMinutes(delayS);
  return `${STREAMING_SERVICE_NAMES[service]} ${cause}. Trying again in ${delay}.`;
}

/** Tells a user who has left the export sheet how the job of the playlist `title` ended. */
export function describeOutcome(job: ExportJob, title: string | null): string {
  const name = STREAMING_SERVICE_NAMES[job.service];
  const subject = title === null ? 'Your playlist' : `“${title}”`;
  if (job.status !== 'completed') {
    return `${subject} didn't finish exporting. ${describeFailure(job).title}.`;
  }
  return `${subject} is in ${name}, with ${formatCount(job.addedCount, 'song')}`;
}

export function formatAllSongsLabel({
  tracks,
  omittedTracks,
}: ExportPlan): string {
  return `Export all ${formatCount(tracks.length + omittedTracks.length, 'song')}`;
}
