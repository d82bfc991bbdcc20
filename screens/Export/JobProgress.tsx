import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { ExportJob } from '../../model/export';
import { Caption } from '../../theme/text';
import { describeDelay } from './exportText';
import { SongCountCard } from './SongCountCard';

export function JobProgress({ job }: { job: ExportJob }): ReactElement {
  const { trackCount, searchedCount, addedCount, missingSongIds } = job;
  const isAdding = addedCount > 0;
  const finishedStepCount = searchedCount + addedCount + missingSongIds.length;
  return (
    <>
      <SongCountCard
        count={isAdding ? addedCount : searchedCount - missingSongIds.length}
        totalCount={trackCount}
        caption={isAdding ? 'added so far' : 'found so far'}
      >
        <ProgressBar
          label="Export progress"
          fraction={finishedStepCount / (2 * trackCount)}
        />
      </SongCountCard>
      {job.failure && (
        <Notice tone="warning" icon="timer-sand" message={describeDelay(job)} />
      )}
      <Caption $align="center">
        You can close this. The export carries on.
      </Caption>
    </>
  );
}
