import { useState, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { NameSheet } from '../../../components/NameSheet';
import { TextButton } from '../../../components/TextButton';
import { formatRideSummary } from '../../../domain/format/activityText';
import { getRideDurationS } from '../../../domain/ride/createRide';
import { setSegmentBpm } from '../../../domain/ride/terrainBpm';
import {
  type ElevationPoint,
  type Ride,
  rideNameSchema,
} from '../../../model/ride';
import { useStores } from '../../../stores/StoresContext';
import { Card, Column, Row } from '../../../theme/layout';
import { Body, Caption, LARGE_TEXT_MAX_SCALE } from '../../../theme/text';
import { SPACING } from '../../../theme/themes';
import { useLayoutSize } from '../../../theme/useLayoutSize';
import { RecentRidesSheet } from './RecentRidesSheet';
import { ScrubbableChart } from './ScrubbableChart';
import { SelectedSegment } from './SelectedSegment';
import type { SegmentsEdit } from './TerrainTempoList';

interface RideCardProps extends PropsWithChildren {
  ride: Ride;
  elevation: ElevationPoint[];
  /** Returns false when the name was not stored. */
  onRename(name: string): boolean;
  /** Returns false when the edit was not stored. */
  onEditSegments(edit: SegmentsEdit): boolean;
}

/** A ride's name, chart and selected segment. `children` appear below the chart. */
export function RideCard({
  ride,
  elevation,
  onRename,
  onEditSegments,
  children,
}: RideCardProps): ReactElement {
  const { segments } = ride;
  const units = useStore(useStores().profile, state => state.value.units);
  const { isNarrow } = useLayoutSize();
  const summary = (
    <Caption $align={isNarrow ? 'center' : undefined}>
      {formatRideSummary(ride, units)}
    </Caption>
  );
  const [isChoosingRide, setIsChoosingRide] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  // A fraction of the ride, because a change of speed scales its times.
  const [markerFraction, setMarkerFraction] = useState<number | null>(null);
  const durationS = getRideDurationS(ride);
  const markerS = markerFraction === null ? null : markerFraction * durationS;
  const selectedIndex =
    markerS === null
      ? null
      : segments.filter(({ startS }) => startS <= markerS).length - 1;

  function moveMarker(timeS: number): void {
    setMarkerFraction(timeS / durationS);
  }

  function selectSegment(index: number): void {
    moveMarker((segments[index].startS + segments[index].endS) / 2);
  }

  return (
    <Card $padding="md" $gap="xs">
      <Row $gap="xs">
        <Column $grow>
          <Body
            role="heading"
            $weight="medium"
            numberOfLines={2}
            maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          >
            {ride.name}
          </Body>
          {!isNarrow && summary}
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
          maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
          onPress={() => setIsChoosingRide(true)}
        />
      </Row>
      <ScrubbableChart
        segments={segments}
        elevation={elevation}
        units={units}
        markerS={markerS}
        onScrub={moveMarker}
      />
      {isNarrow && summary}
      <ActionRow $justify="space-around" $wrap>
        {children}
        {selectedIndex === null && segments.length > 1 && (
          <TextButton
            icon="gesture-tap"
            label="Edit one section"
            onPress={() => selectSegment(0)}
          />
        )}
      </ActionRow>
      {selectedIndex !== null && (
        <SelectedSegment
          segments={segments}
          index={selectedIndex}
          onSelect={selectSegment}
          onChangeBpm={(indexes, bpm) =>
            onEditSegments(latest => setSegmentBpm(latest, indexes, bpm))
          }
          onClose={() => setMarkerFraction(null)}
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

const ActionRow = styled(Row)`
  column-gap: ${SPACING.lg}px;
  margin-bottom: -${SPACING.sm}px;
`;
