import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import type { ExportPlan } from '../../domain/export/planExport';
import type { ExportJob } from '../../model/export';
import type { PublicPlaylist } from '../../model/playlist';
import { formatAllSongsLabel } from './exportText';
import { JobFailure } from './JobFailure';
import { JobProgress } from './JobProgress';
import { JobResult } from './JobResult';
import { OmittedSongs } from './OmittedSongs';
import { SongCountCard } from './SongCountCard';

interface JobDetailsProps {
  job: ExportJob;
  playlist: PublicPlaylist;
  /** What `job` exports. Null when `playlist` has been edited since. */
  plan: ExportPlan | null;
  onReplaceSongs?(songIds: string[]): void;
  onIncludeAllSongs(): void;
}

export function JobDetails({
  job,
  playlist,
  plan,
  onReplaceSongs,
  onIncludeAllSongs,
}: JobDetailsProps): ReactElement {
  const outdatedNotice = (
    <Notice message="This export began before your latest edits, and doesn't include them." />
  );

  if (job.status === 'failed') {
    return (
      <>
        <JobFailure job={job} />
        {!plan && outdatedNotice}
      </>
    );
  }
  if (job.status === 'running') {
    return (
      <>
        <JobProgress job={job} />
        {plan ? (
          <OmittedSongs plan={plan} mode={playlist.mode} />
        ) : (
          outdatedNotice
        )}
      </>
    );
  }
  if (!plan) {
    return (
      <>
        <SongCountCard
          count={job.addedCount}
          totalCount={job.trackCount}
          caption="added"
        />
        {outdatedNotice}
      </>
    );
  }
  return (
    <>
      <JobResult
        job={job}
        target={playlist}
        tracks={plan.tracks}
        onReplaceSongs={onReplaceSongs}
      />
      <OmittedSongs plan={plan} mode={playlist.mode} />
      {plan.omittedTracks.length > 0 && (
        <TextButton
          label={`${formatAllSongsLabel(plan)} instead`}
          onPress={onIncludeAllSongs}
        />
      )}
    </>
  );
}
