import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { NameSheet } from '../../../components/NameSheet';
import { TextButton } from '../../../components/TextButton';
import { formatRideSummary } from '../../../domain/format/activityText';
import { setSegmentBpm } from '../../../domain/ride/terrainBpm';
import {
  type ElevationPoint,
  type Ride,
  rideNameSchema,
} from '../../../model/ride';
import { useStores } from '../../../stores/StoresContext';
import { Card, Column, Row } from '../../../theme/layout';
import { Body, Caption } from '../../../theme/text';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { RecentRidesSheet } from './RecentRidesSheet';
import { ScrubbableChart } from './ScrubbableChart';
import { SelectedSegment } from './SelectedSegment';
import type { SegmentsEdit } from './TerrainTempoList';

interface RideCardProps {
  ride: Ride;
  elevation: ElevationPoint[];
  onRename(name: string): void;
  onEditSegments(edit: SegmentsEdit): void;
}

export function RideCard({
  ride,
  elevation,
  onRename,
  onEditSegments,
}: RideCardProps): ReactElement {
  const { segments } = ride;
  const units = useStore(useStores().profile, state => state.value.units);
  const { hasLargeText } = useLayoutSize();
  const summary = <Caption>{formatRideSummary(ride, units)}</Caption>;
  const [isChoosingRide, setIsChoosingRide] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const [markerS, setMarkerS] = useState<number | null>(null);
  const selectedIndex =
    markerS === null
      ? null
      : segments.filter(({ startS }) => startS <= markerS).length - 1;

  function selectSegment(index: number): void {
    setMarkerS((segments[index].startS + segments[index].endS) / 2);
  }

  return (
    <Card $padding="md" $gap="xs">
      <Row $gap="xs">
        <Column $grow>
          <Body role="heading" $weight="medium" numberOfLines={2}>
            {ride.name}
          </Body>
          {!hasLargeText && summary}
        </Column>
        <IconButton
          icon="pencil-outline"
          color="textSecondary"
          label="Rename ride"
          onPress={() => setIsRenaming(true)}
        />
        <TextButton
          label="Replace"
          accessibilityLabel="Replace ride"
          onPress={() => setIsChoosingRide(true)}
        />
      </Row>
      {hasLargeText && summary}
      <ScrubbableChart
        segments={segments}
        elevation={elevation}
        units={units}
        markerS={markerS}
        onScrub={setMarkerS}
      />
      {selectedIndex === null && segments.length > 1 && (
        <TextButton
          icon="gesture-tap"
          label="Edit one section"
          onPress={() => selectSegment(0)}
        />
      )}
      {selectedIndex !== null && (
        <SelectedSegment
          segments={segments}
          index={selectedIndex}
          onSelect={selectSegment}
          onChangeBpm={(indexes, bpm) =>
            onEditSegments(latest => setSegmentBpm(latest, indexes, bpm))
          }
          onClose={() => setMarkerS(null)}
        />
      )}
      {isRenaming && (
        <NameSheet
          title="Rename ride"
          initialName={ride.name}
          schema={rideNameSchema}
          onSave={onRename}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {isChoosingRide && (
        <RecentRidesSheet
          selectedId={ride.id}
          units={units}
          onClose={() => setIsChoosingRide(false)}
        />
      )}
    </Card>
  );
}
