import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../model/streamingService';

interface ConnectingNoticeProps {
  service: StreamingService;
  onCancel(): void;
}

export function ConnectingNotice({
  service,
  onCancel,
}: ConnectingNoticeProps): ReactElement {
  return (
    <Notice
      message={`Finish connecting ${STREAMING_SERVICE_NAMES[service]} in your browser.`}
      action={{ label: 'Cancel', onPress: onCancel }}
    />
  );
}
