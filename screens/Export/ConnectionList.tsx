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
  const [connectionToRemove, setConnectionToRemove] =
    useState<Connection | null>(null);
  const toggle = useMutation({
    mutationFn: ({ service, status }: Connection): Promise<unknown> =>
      status === 'connected'
        ? disconnectService(service)
        : connectService(service, createSignal()),
  });

  return (
    <>
      <ListCard>
        {connections.map(connection => (
          <ConnectionRow
            key={connection.service}
            {...connection}
            disabled={toggle.isPending}
            onPress={() =>
              connection.status === 'connected'
                ? setConnectionToRemove(connection)
                : toggle.mutate(connection)
            }
          />
        ))}
      </ListCard>
      {toggle.isPending && toggle.variables.status !== 'connected' && (
        <ConnectingNotice
          service={toggle.variables.service}
          onCancel={abortTask}
        />
      )}
      <ErrorNotice error={toggle.error} />
      <Caption>
        Instep uses a connection only to create the private playlists that you
        export.
      </Caption>
      {connections.some(({ service }) => service === 'youtubeMusic') && (
        <YoutubeTerms />
      )}
      {connectionToRemove && (
        <ConfirmSheet
          title={`Disconnect ${STREAMING_SERVICE_NAMES[connectionToRemove.service]}?`}
          message="Playlists you have exported stay there. An unfinished export stops."
          confirmLabel="Disconnect"
          onConfirm={() => toggle.mutate(connectionToRemove)}
          onClose={() => setConnectionToRemove(null)}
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
