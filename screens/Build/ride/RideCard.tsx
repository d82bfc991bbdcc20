import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TextButton } from '../../../components/TextButton';
import { formatRideSummary } from '../../../domain/format/activityText';
import { setSegmentBpm } from '../../../domain/ride/terrainBpm';
import type { ElevationPoint, Ride } from '../../../model/ride';
import type { RideSegment } from '../../../model/segment';
import { useStores } from '../../../stores/StoresContext';
import { Card, Column, Row } from '../../../theme/layout';
import { Body, Caption } from '../../../theme/text';
import { RecentRidesSheet } from './RecentRidesSheet';
import { ScrubbableChart } from './ScrubbableChart';
import { SelectedSegment } from './SelectedSegment';

interface RideCardProps {
  ride: Ride;
  elevation: ElevationPoint[];
  onChangeSegments(segments: RideSegment[]): void;
}

export function RideCard({
  ride,
  elevation,
  onChangeSegments,
}: RideCardProps): ReactElement {
  const { segments } = ride;
  const units = useStore(useStores().profile, state => state.value.units);
  const [isChoosingRide, setIsChoosingRide] = useState(false);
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
      <Row $gap="md">
        <Column $grow>
          <Body role="heading" $weight="medium" numberOfLines={2}>
            {ride.name}
          </Body>
          <Caption>{formatRideSummary(ride, units)}</Caption>
        </Column>
        <TextButton
          label="Replace"
          accessibilityLabel="Replace ride"
          onPress={() => setIsChoosingRide(true)}
        />
      </Row>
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
            onChangeSegments(setSegmentBpm(segments, indexes, bpm))
          }
          onClose={() => setMarkerS(null)}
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
