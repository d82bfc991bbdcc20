import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ExpandableSongRow } from '../../../components/ExpandableSongRow';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { SkeletonRows } from '../../../components/Skeleton';
import { formatByteCount } from '../../../domain/format/formatByteCount';
import { MAX_UPLOAD_COUNT, UPLOAD_QUOTA_BYTES } from '../../../model/upload';
import { useUploads } from '../../../stores/bpm/uploadQueries';
import { Gutter } from '../../../theme/layout';
import { SPACING } from '../../../theme/themes';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { QuotaCard } from './QuotaCard';
import { RejectedTrackList } from './RejectedTrackList';
import { UploadActions } from './UploadActions';
import { UploadQueueCard } from './UploadQueueCard';

const MOUNTED_VIEWPORT_COUNT = 5;

export function UploadedSongList(): ReactElement {
  const { data, error, isLoading, refetch } = useUploads();
  const { hasLargeText } = useLayoutSize();
  const [expandedSongId, setExpandedSongId] = useState<string | null>(null);
  const notices = (
    <>
      <ErrorNotice error={error} onRetry={refetch} />
      {/* With large text, the card would make the footer taller than the screen. */}
      {hasLargeText && <UploadQueueCard />}
      <RejectedTrackList />
    </>
  );

  if (!data?.uploads.length) {
    return (
      <ScrollPanel>
        {notices}
        {isLoading && <SkeletonRows label="Loading uploads" />}
        {!isLoading && !error && (
          <EmptyState
            illustration="tray-arrow-up"
            title="Your songs on every device"
            message={`Uploads play wherever you sign in. Keep up to ${MAX_UPLOAD_COUNT} songs or ${formatByteCount(UPLOAD_QUOTA_BYTES)}. Only you can play them.`}
          />
        )}
      </ScrollPanel>
    );
  }
  return (
    <FlatList
      data={data.uploads}
      keyExtractor={({ song }) => song.id}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      // The sheets are descendants of the list, which would otherwise take their first tap.
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Header $gap="md">
          <QuotaCard uploadList={data} />
          {notices}
        </Header>
      }
      renderItem={({ item: upload }) => (
        <Gutter>
          <ExpandableSongRow
            song={upload.song}
            expandedSongId={expandedSongId}
            onExpand={setExpandedSongId}
          >
            <UploadActions upload={upload} />
          </ExpandableSongRow>
        </Gutter>
      )}
    />
  );
}

const Header = styled(Gutter)`
  margin: ${SPACING.xs}px 0 ${SPACING.md}px;
`;
