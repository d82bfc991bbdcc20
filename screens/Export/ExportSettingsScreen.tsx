import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListCard, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { STREAMING_SERVICE_ICONS } from '../../components/streamingServiceIcons';
import {
  STREAMING_SERVICE_NAMES,
  streamingServiceSchema,
} from '../../model/streamingService';
import { useConnections } from '../../stores/export/exportQueries';
import { useStores } from '../../stores/StoresContext';
import { Column } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { ConnectionList } from './ConnectionList';

export function ExportSettingsScreen(): ReactElement {
  const { value: profile, updateFields } = useStore(useStores().profile);
  const { data: connections, error, isPending, refetch } = useConnections();
  return (
    <Screen header={<StackHeader title="Export to" />}>
      <Column $gap="xl">
        <Column $gap="sm">
          <SectionHeader title="Default service" />
          <ListCard>
            {streamingServiceSchema.options.map(service => (
              <ListRow
                key={service}
                icon={STREAMING_SERVICE_ICONS[service]}
                color="textPrimary"
                label={STREAMING_SERVICE_NAMES[service]}
                isSelected={profile.defaultExport === service}
                onPress={() => updateFields({ defaultExport: service })}
              />
            ))}
          </ListCard>
          <Caption>Used for one-tap export and for song links.</Caption>
        </Column>
        <Column $gap="sm">
          <SectionHeader title="Connections" />
          {isPending && (
            <SkeletonRows label="Loading connections" rowCount={3} />
          )}
          <ErrorNotice error={error} onRetry={refetch} />
          {connections?.length === 0 && (
            <Notice message="Streaming export isn't set up here. You can still save any playlist as a file." />
          )}
          {connections && connections.length > 0 && (
            <ConnectionList connections={connections} />
          )}
        </Column>
      </Column>
    </Screen>
  );
}
