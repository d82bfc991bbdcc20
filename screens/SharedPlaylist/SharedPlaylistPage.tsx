import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import {
  getErrorMessage,
  hasErrorCode,
  NEEDS_CONNECTION_MESSAGE,
} from '../../model/errors';
import type { PublicPlaylist } from '../../model/playlist';
import { NOT_AVAILABLE_MESSAGE } from '../../model/share';
import { useSharedPlaylist } from '../../stores/sync/useSharedPlaylist';
import { Column, Gutter, Row } from '../../theme/layout';
import { FONT_SIZES, SIZES } from '../../theme/themes';
import { SharedPlaylistContent } from './SharedPlaylistContent';
import { TwoColumns } from './TwoColumns';

interface SharedPlaylistPageProps {
  shareId: string;
  onBuild(): void;
  onExport(playlist: PublicPlaylist): void;
  onSave(playlist: PublicPlaylist): Promise<void>;
  onOpenSaved(playlistId: string): void;
}

/** What a share link shows, in each of its states. It fills its parent and needs no navigator. */
export function SharedPlaylistPage({
  shareId,
  onBuild,
  onExport,
  onSave,
  onOpenSaved,
}: SharedPlaylistPageProps): ReactElement {
  const { data: playlist, error, refetch } = useSharedPlaylist(shareId);
  if (playlist) {
    return (
      <SharedPlaylistContent
        playlist={playlist}
        shareId={shareId}
        onExport={() => onExport(playlist)}
        onSave={() => onSave(playlist)}
        onOpenSaved={onOpenSaved}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      {error ? (
        <LoadFailure error={error} onBuild={onBuild} onRetry={refetch} />
      ) : (
        <PageSkeleton />
      )}
    </ScrollView>
  );
}

interface LoadFailureProps {
  error: unknown;
  onBuild(): void;
  onRetry(): void;
}

function LoadFailure({
  error,
  onBuild,
  onRetry,
}: LoadFailureProps): ReactElement {
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        illustration="link-variant-off"
        title={NOT_AVAILABLE_MESSAGE}
        message="This playlist was deleted, or its link was turned off. Ask for a new link, or make your own."
      >
        <Button variant="primary" label="Build a playlist" onPress={onBuild} />
      </EmptyState>
    );
  }
  const isOffline = hasErrorCode(error, 'network_unavailable');
  return (
    <EmptyState
      illustration={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={
        isOffline ? NEEDS_CONNECTION_MESSAGE : "Couldn't open this playlist"
      }
      message={
        isOffline
          ? 'Connect to the internet to open this playlist.'
          : getErrorMessage(error)
      }
    >
      <Button variant="primary" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

function PageSkeleton(): ReactElement {
  return (
    <Gutter>
      <TwoColumns
        first={
          <>
            <Row $gap="lg">
              <SkeletonBlock
                $width={SIZES.coverHero}
                $height={SIZES.coverHero}
              />
              <Column $grow $gap="sm">
                <SkeletonBlock $width="80%" $height={FONT_SIZES.title} />
                <SkeletonBlock $width="45%" $height={FONT_SIZES.caption} />
              </Column>
            </Row>
            <SkeletonBlock $height={SIZES.chartSmall} />
          </>
        }
        second={<SkeletonRows label="Loading playlist" />}
      />
    </Gutter>
  );
}

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });
