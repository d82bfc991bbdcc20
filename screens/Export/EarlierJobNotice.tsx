import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { ExportJob } from '../../model/export';
import { STREAMING_SERVICE_NAMES } from '../../model/streamingService';
import type { ExportFlow } from './useExportFlow';

interface EarlierJobNoticeProps {
  job: ExportJob;
  flow: ExportFlow;
}

/** Leads from the list of services to the playlist's last job. */
export function EarlierJobNotice({
  job,
  flow,
}: EarlierJobNoticeProps): ReactElement {
  const name = STREAMING_SERVICE_NAMES[job.service];
  const action = { label: 'View', onPress: () => flow.openJob(job) };
  if (job.status !== 'completed') {
    return (
      <Notice
        tone="warning"
        message={`The last export to ${name} didn't finish.`}
        action={action}
      />
    );
  }
  const version = flow.jobPlan ? 'this' : 'an earlier version';
  return (
    <Notice message={`You exported ${version} to ${name}.`} action={action} />
  );
}
