import type { ReactElement } from 'react';
import { DividedList, ListRow } from '../../components/ListRow';
import { STREAMING_SERVICE_ICONS } from '../../components/streamingServiceIcons';
import type { Connection } from '../../model/export';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../model/streamingService';
import { CONNECTION_LABELS } from './exportText';

export type Destination = StreamingService | 'file';

interface DestinationListProps {
  connections: Connection[];
  defaultService: StreamingService | null;
  destination: Destination;
  disabled: boolean;
  onChange(destination: Destination): void;
}

export function DestinationList({
  connections,
  defaultService,
  destination,
  disabled,
  onChange,
}: DestinationListProps): ReactElement {
  return (
    <DividedList>
      {connections.map(({ service, status }) => (
        <ListRow
          key={service}
          icon={STREAMING_SERVICE_ICONS[service]}
          color="textPrimary"
          label={STREAMING_SERVICE_NAMES[service]}
          detail={
            CONNECTION_LABELS[status] +
            (service === defaultService ? ' · your default' : '')
          }
          isSelected={destination === service}
          disabled={disabled}
          onPress={() => onChange(service)}
        />
      ))}
      <ListRow
        icon="file-music-outline"
        color="textPrimary"
        label="Save as a file"
        detail="CSV or M3U8, for any other service"
        isSelected={destination === 'file'}
        disabled={disabled}
        onPress={() => onChange('file')}
      />
    </DividedList>
  );
}

/** Falls back to a connected service, and then to the first one. Returns undefined for a file. */
export function selectConnection(
  connections: Connection[],
  destination: Destination | null,
): Connection | undefined {
  if (destination === 'file') {
    return undefined;
  }
  return (
    connections.find(({ service }) => service === destination) ??
    connections.find(({ status }) => status === 'connected') ??
    connections[0]
  );
}
