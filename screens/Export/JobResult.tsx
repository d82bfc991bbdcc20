import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  getExportShortfallS,
  sumWholeDurationsS,
} from '../../domain/export/getExportShortfallS';
import { formatCount } from '../../domain/format/numbers';
import { formatMinutes } from '../../domain/format/time';
import { getTempoPlan } from '../../domain/playlist/TempoTarget';
import type { ExportJob } from '../../model/export';
import type { PlaylistTarget } from '../../model/playlist';
import type { Track } from '../../model/track';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { formatJobTitle, MODE_NOUNS } from './exportText';
import { SongCountCard } from './SongCountCard';
import { SongLinkList } from './SongLinkList';

interface JobResultProps {
  job: ExportJob;
  target: PlaylistTarget;
  /** The tracks that the job received. */
  tracks: Track[];
  onReplaceSongs?(songIds: string[]): void;
}

/** The outcome of a completed or cancelled job. */
export function JobResult({
  job,
  target,
  tracks,
  onReplaceSongs,
}: JobResultProps): ReactElement {
  const isMissing = (track: Track): boolean =>
    job.missingSongIds.includes(track.songId);
  const missingTracks = tracks.filter(isMissing);
  const addedTracks = tracks
    .filter(track => !isMissing(track))
    .slice(0, job.addedCount);
  const shortfallMin = Math.ceil(getExportShortfallS(target, addedTracks) / 60);
  const hasMissingTracks =
    job.status === 'completed' && missingTracks.length > 0;
  useAnnouncement(formatJobTitle(job));

  return (
    <>
      <SongCountCard
        count={job.addedCount}
        totalCount={job.trackCount}
        caption={`added · ${formatMinutes(sumWholeDurationsS(addedTracks))}`}
      />
      {hasMissingTracks && shortfallMin > 0 && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={`${formatMinutes(shortfallMin * 60)} short of your ${MODE_NOUNS[target.mode]}.`}
          detail={
            onReplaceSongs && 'Replace what is missing, then export again.'
          }
          action={
            onReplaceSongs && {
              label: 'Replace',
              onPress: () => onReplaceSongs(job.missingSongIds),
            }
          }
        />
      )}
      {hasMissingTracks && (
        <Column>
          <SectionHeader
            title={`${formatCount(missingTracks.length, 'song')} not found`}
          />
          <Caption>
            Live versions and remixes have another tempo, so they don't count.
          </Caption>
          <SongLinkList tracks={missingTracks} service={job.service} />
        </Column>
      )}
      {getTempoPlan(target).type !== 'steady' && (
        <Caption $align="center">
          Turn shuffle off, so the tempo follows your plan.
        </Caption>
      )}
    </>
  );
}
