import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { planExport, type ExportPlan } from '../../domain/export/planExport';
import { formatCount } from '../../domain/format/numbers';
import type { ExportJob } from '../../model/export';
import { useConnections } from '../../stores/export/exportQueries';
import type { ExportPlaylist } from '../../stores/export/exportRecord';
import { useSearchService } from '../../stores/export/useSearchService';
import { useStores } from '../../stores/StoresContext';
import { useIsOnline } from '../../stores/useIsOnline';
import { ConnectingNotice } from './ConnectingNotice';
import { DestinationButton } from './DestinationButton';
import {
  DestinationList,
  selectConnection,
  type Destination,
} from './DestinationList';
import { EarlierJobNotice } from './EarlierJobNotice';
import { formatJobTitle } from './exportText';
import { FileOptions } from './FileOptions';
import { JobButtons } from './JobButtons';
import { JobDetails } from './JobDetails';
import { SongChoice } from './SongChoice';
import { SongSearchLinks } from './SongSearchLinks';
import { StreamingNotice } from './StreamingNotice';
import { useExportFlow } from './useExportFlow';
import { useOneTapExport } from './useOneTapExport';

/** Every page shares one Sheet, because iOS cannot replace one modal with another in a single update. */
type SheetPage = Pick<SheetProps, 'title' | 'children' | 'footer'>;

interface ExportSheetProps {
  playlist: ExportPlaylist;
  /** Starts the export at once if the default service is connected and this version has no job. */
  startsWithDefault?: boolean;
  /** Opens this job in place of the list of services. */
  initialJobId?: string;
  onClose(): void;
  /** Replaces the songs that a service lacks. Absent where the playlist is read-only. */
  onReplaceSongs?(songIds: string[]): void;
}

export function ExportSheet({
  playlist,
  startsWithDefault = false,
  initialJobId,
  onClose,
  onReplaceSongs,
}: ExportSheetProps): ReactElement {
  const [includesAllSongs, setIncludesAllSongs] = useState(false);
  const plan = useMemo(
    () => planExport(playlist, { includesAllSongs }),
    [playlist, includesAllSongs],
  );
  const filePlan = useMemo(
    () => planExport(playlist, { includesAllSongs, includesDeviceSongs: true }),
    [playlist, includesAllSongs],
  );
  const flow = useExportFlow(playlist, {
    includesAllSongs,
    initialJobId,
    opensEarlierJob: startsWithDefault,
  });
  const connectionsQuery = useConnections();
  const searchService = useSearchService();
  const isOnline = useIsOnline();
  const defaultService = useStore(
    useStores().profile,
    state => state.value.defaultExport,
  );
  const [pageName, setPageName] = useState<'destinations' | 'files' | 'links'>(
    'destinations',
  );
  const [destination, setDestination] = useState<Destination | null>(null);

  const connections = connectionsQuery.data ?? [];
  const isLoading = connectionsQuery.isPending || flow.isLoadingJob;
  const hasStreamingSongs = plan.tracks.length > 0;
  const offersStreaming =
    hasStreamingSongs && isOnline && (isLoading || connections.length > 0);
  const title = formatTitle(plan);
  const flowNotice = flow.connectingService ? (
    <ConnectingNotice
      service={flow.connectingService}
      onCancel={flow.cancelConnection}
    />
  ) : (
    <ErrorNotice error={flow.error} />
  );

  useOneTapExport(flow, {
    isEnabled: startsWithDefault && hasStreamingSongs,
    isLoading,
    connection: connections.find(({ service }) => service === defaultService),
  });

  function renderSongChoice(shownPlan: ExportPlan): ReactElement {
    return (
      <SongChoice
        playlist={playlist}
        plan={shownPlan}
        includesAllSongs={includesAllSongs}
        onChange={setIncludesAllSongs}
      />
    );
  }

  function showFiles(): void {
    setPageName('files');
  }

  function replaceSongs(songIds: string[]): void {
    onClose();
    onReplaceSongs?.(songIds);
  }

  function createJobPage(job: ExportJob): SheetPage {
    return {
      title: formatJobTitle(job),
      children: (
        <JobDetails
          job={job}
          playlist={playlist}
          plan={flow.jobPlan}
          onReplaceSongs={onReplaceSongs && replaceSongs}
          onIncludeAllSongs={() => {
            setIncludesAllSongs(true);
            setDestination(job.service);
            flow.dismissJob(job);
          }}
        />
      ),
      footer: (
        <>
          {flowNotice}
          <JobButtons job={job} flow={flow} onShowFiles={showFiles} />
        </>
      ),
    };
  }

  function createDestinationPage(): SheetPage {
    if (isLoading) {
      return {
        title,
        children: <SkeletonRows label="Loading services" rowCount={4} />,
        footer: <Button label="Save as a file" onPress={showFiles} />,
      };
    }
    const connection = selectConnection(
      connections,
      destination ?? defaultService,
    );
    return {
      title,
      children: (
        <>
          {flow.job && <EarlierJobNotice job={flow.job} flow={flow} />}
          <DestinationList
            connections={connections}
            defaultService={defaultService}
            destination={connection?.service ?? 'file'}
            disabled={flow.isPending}
            onChange={setDestination}
          />
          {renderSongChoice(plan)}
        </>
      ),
      footer: (
        <>
          {flowNotice}
          <DestinationButton
            connection={connection}
            flow={flow}
            onShowFiles={showFiles}
          />
        </>
      ),
    };
  }

  function createFilePage(): SheetPage {
    return {
      title: formatTitle(filePlan),
      children: (
        <>
          {hasStreamingSongs && !offersStreaming && (
            <StreamingNotice
              isOnline={isOnline}
              error={connectionsQuery.error}
              onRetry={connectionsQuery.refetch}
            />
          )}
          <FileOptions
            title={playlist.title}
            tracks={filePlan.tracks}
            searchService={searchService}
            onShowLinks={() => setPageName('links')}
          />
          {renderSongChoice(filePlan)}
        </>
      ),
      footer: offersStreaming && (
        <Button
          label="Back to services"
          onPress={() => setPageName('destinations')}
        />
      ),
    };
  }

  function createPage(): SheetPage {
    if (filePlan.tracks.length === 0) {
      return {
        title: 'Export',
        children: (
          <EmptyState
            illustration="lock-outline"
            title="Nothing to export"
            message="Private songs stay in Instep, and this playlist has no others."
          />
        ),
      };
    }
    if (pageName === 'links') {
      return {
        title: 'Find each song',
        children: (
          <SongSearchLinks
            tracks={plan.tracks}
            initialService={searchService}
          />
        ),
        footer: <Button label="Back to formats" onPress={showFiles} />,
      };
    }
    if (pageName === 'files') {
      return createFilePage();
    }
    if (flow.job && flow.isJobOpen) {
      return createJobPage(flow.job);
    }
    return offersStreaming ? createDestinationPage() : createFilePage();
  }

  return <Sheet {...createPage()} onClose={onClose} />;
}

function formatTitle({ tracks }: ExportPlan): string {
  return `Export ${formatCount(tracks.length, 'song')}`;
}
