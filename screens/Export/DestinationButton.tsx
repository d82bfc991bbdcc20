import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { Connection } from '../../model/export';
import { STREAMING_SERVICE_NAMES } from '../../model/streamingService';
import type { ExportFlow } from './useExportFlow';
import { YoutubeTerms } from './YoutubeTerms';

interface DestinationButtonProps {
  /** Undefined when the destination is a file. */
  connection: Connection | undefined;
  flow: ExportFlow;
  onShowFiles(): void;
}

export function DestinationButton({
  connection,
  flow,
  onShowFiles,
}: DestinationButtonProps): ReactElement {
  if (!connection) {
    return (
      <Button variant="primary" label="Choose a format" onPress={onShowFiles} />
    );
  }
  const { service, status } = connection;
  const name = STREAMING_SERVICE_NAMES[service];
  const isConnected = status === 'connected';
  return (
    <>
      {service === 'youtubeMusic' && !isConnected && <YoutubeTerms />}
      <Button
        variant="primary"
        label={isConnected ? `Export to ${name}` : `Connect ${name} and export`}
        isLoading={flow.isPending}
        onPress={() =>
          isConnected
            ? flow.startExport(service)
            : flow.connectAndExport(service)
        }
      />
    </>
  );
}
