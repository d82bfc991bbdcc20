import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { STREAMING_SERVICE_ICONS } from '../../components/streamingServiceIcons';
import { TextButton } from '../../components/TextButton';
import type { ExportJob } from '../../model/export';
import { STREAMING_SERVICE_NAMES } from '../../model/streamingService';
import { useServices } from '../../services/ServicesContext';
import { describeFailure } from './exportText';
import type { ExportFlow } from './useExportFlow';

/** Cancel appears where Export was, so it ignores the second tap of a double tap. */
const CANCEL_DELAY_MS = 500;

interface JobButtonsProps {
  job: ExportJob;
  flow: ExportFlow;
  onShowFiles(): void;
}

export function JobButtons(props: JobButtonsProps): ReactElement {
  switch (props.job.status) {
    case 'running':
      return <CancelButton {...props} />;
    case 'failed':
      return <FailureButtons {...props} />;
    default:
      return <ResultButtons {...props} />;
  }
}

function CancelButton({ job, flow }: JobButtonsProps): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), CANCEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      label="Cancel export"
      disabled={!isEnabled}
      isLoading={flow.isPending}
      onPress={() => flow.cancelJob(job)}
    />
  );
}

function FailureButtons({
  job,
  flow,
  onShowFiles,
}: JobButtonsProps): ReactElement {
  const { nextStep } = describeFailure(job);
  const handlers = {
    connect: () => flow.connectAndExport(job.service),
    resume: () => flow.startExport(job.service),
    saveFile() {
      flow.dismissJob(job);
      onShowFiles();
    },
  };
  return (
    <>
      <Button
        variant="primary"
        label={nextStep.label}
        isLoading={flow.isPending}
        onPress={handlers[nextStep.kind]}
      />
      <TextButton
        label="Other ways to export"
        disabled={flow.isPending}
        onPress={() => flow.dismissJob(job)}
      />
    </>
  );
}

function ResultButtons({ job, flow }: JobButtonsProps): ReactElement {
  const { shareService } = useServices();
  const { service, url } = job;
  return (
    <>
      {url !== null && (
        <Button
          variant="primary"
          icon={STREAMING_SERVICE_ICONS[service]}
          label={`Open in ${STREAMING_SERVICE_NAMES[service]}`}
          onPress={() => shareService.openUrl(url)}
        />
      )}
      <TextButton label="Export again" onPress={() => flow.dismissJob(job)} />
    </>
  );
}
