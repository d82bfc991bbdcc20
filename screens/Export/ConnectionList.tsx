import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListRow';
import { STREAMING_SERVICE_ICONS } from '../../components/streamingServiceIcons';
import { TextButton } from '../../components/TextButton';
import type { Connection } from '../../model/export';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../model/streamingService';
import { useStores } from '../../stores/StoresContext';
import { useAbortController } from '../../stores/useAbortController';
import type { ColorName } from '../../theme/colors';
import { Column, Row } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';
import { SPACING } from '../../theme/themes';
import { ConnectingNotice } from './ConnectingNotice';
import { CONNECTION_LABELS } from './exportText';
import { YoutubeTerms } from './YoutubeTerms';

const STATUS_STYLES: Record<
  Connection['status'],
  { color: ColorName; actionLabel: string }
> = {
  connected: { color: 'success', actionLabel: 'Disconnect' },
  not_connected: { color: 'textSecondary', actionLabel: 'Connect' },
  expired: { color: 'warning', actionLabel: 'Reconnect' },
};

export function ConnectionList({
  connections,
}: {
  connections: Connection[];
}): ReactElement {
  const { connectService, disconnectService } =
    useStores().streamingExport.getState();
  const { createSignal, abortTask } = useAbortController();
  const [serviceToDisconnect, setServiceToDisconnect] =
    useState<StreamingService | null>(null);
  const connecting = useMutation({
    mutationFn: (service: StreamingService) =>
      connectService(service, createSignal()),
  });
  const disconnecting = useMutation({ mutationFn: disconnectService });

  function changeConnection({ service, status }: Connection): void {
    connecting.reset();
    disconnecting.reset();
    if (status === 'connected') {
      setServiceToDisconnect(service);
    } else {
      connecting.mutate(service);
    }
  }

  return (
    <>
      <ListCard>
        {connections.map(connection => (
          <ConnectionRow
            key={connection.service}
            {...connection}
            disabled={connecting.isPending || disconnecting.isPending}
            onPress={() => changeConnection(connection)}
          />
        ))}
      </ListCard>
      {connecting.isPending && (
        <ConnectingNotice service={connecting.variables} onCancel={abortTask} />
      )}
      <ErrorNotice error={connecting.error ?? disconnecting.error} />
      <Caption>
        Instep uses a connection only to create the private playlists that you
        export.
      </Caption>
      {connections.some(({ service }) => service === 'youtubeMusic') && (
        <YoutubeTerms />
      )}
      {serviceToDisconnect && (
        <ConfirmSheet
          title={`Disconnect ${STREAMING_SERVICE_NAMES[serviceToDisconnect]}?`}
          message="Playlists you have exported stay there. An unfinished export stops."
          confirmLabel="Disconnect"
          onConfirm={() => disconnecting.mutate(serviceToDisconnect)}
          onClose={() => setServiceToDisconnect(null)}
        />
      )}
    </>
  );
}

interface ConnectionRowProps {
  service: StreamingService;
  status: Connection['status'];
  disabled: boolean;
  onPress(): void;
}

function ConnectionRow({
  service,
  status,
  disabled,
  onPress,
}: ConnectionRowProps): ReactElement {
  const name = STREAMING_SERVICE_NAMES[service];
  const { color, actionLabel } = STATUS_STYLES[status];
  return (
    <RowFrame $wrap $justify="space-between">
      <Row $gap="md">
        <Icon name={STREAMING_SERVICE_ICONS[service]} />
        <Column>
          <Body $weight="medium">{name}</Body>
          <Caption $color={color}>{CONNECTION_LABELS[status]}</Caption>
        </Column>
      </Row>
      <TextButton
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${name}`}
        disabled={disabled}
        onPress={onPress}
      />
    </RowFrame>
  );
}

const RowFrame = styled(Row)`
  padding: ${SPACING.sm}px 0;
`;
