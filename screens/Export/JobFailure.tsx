import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount } from '../../domain/format/numbers';
import type { ExportJob } from '../../model/export';
import { useServices } from '../../services/ServicesContext';
import { describeFailure } from './exportText';

export function JobFailure({ job }: { job: ExportJob }): ReactElement {
  const { shareService } = useServices();
  const { icon, title, message } = describeFailure(job);
  const { url, addedCount } = job;
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState illustration={icon} title={title} message={message}>
      {url !== null && (
        <TextButton
          label={
            addedCount > 0
              ? `Open the ${formatCount(addedCount, 'song')} added so far`
              : 'Open the empty playlist it left'
          }
          onPress={() => shareService.openUrl(url)}
        />
      )}
    </EmptyState>
  );
}
