import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { formatRideTitle } from '../../../domain/format/formatRideTitle';
import { applyFinishTime } from '../../../domain/ride/applyFinishTime';
import { getElevationPoints } from '../../../domain/ride/createRide';
import type { Ride } from '../../../model/ride';
import { useStores } from '../../../stores/StoresContext';
import { BuildLayout } from '../BuildLayout';
import { GenerationPulse } from '../GenerationPulse';
import { RideCard } from './RideCard';
import { RideEmptyState } from './RideEmptyState';
import { RideSpeedButton } from './RideSpeedButton';
import { TerrainTempoList, type SegmentsEdit } from './TerrainTempoList';

export function RidePanel(): ReactElement {
  const { build, profile, rides } = useStores();
  const units = useStore(profile, state => state.value.units);
  const rideId = useStore(build, state => state.settings.rideId);
  const storedRide = useStore(
    rides,
    ({ items }) => items.find(({ id }) => id === rideId) ?? items.at(0),
  );
  const ride = useMemo(
    () => storedRide && applyFinishTime(storedRide),
    [storedRide],
  );
  const elevation = useMemo(
    () => (ride ? getElevationPoints(ride) : []),
    [ride],
  );

  if (!storedRide || !ride) {
    return <RideEmptyState />;
  }
  /** Edits the latest version, because an Undo can run after another device's edit has arrived. */
  const editRide = (getChanges: (latest: Ride) => Partial<Ride>): boolean => {
    const { items, saveItem } = rides.getState();
    const latest = items.find(({ id }) => id === ride.id);
    return (
      latest !== undefined && saveItem({ ...latest, ...getChanges(latest) })
    );
  };
  const editSegments = (edit: SegmentsEdit): boolean =>
    editRide(latest => ({ segments: edit(latest.segments) }));

  return (
    <BuildLayout
      target={{ mode: 'ride', segments: ride.segments, elevation }}
      title={formatRideTitle(ride, units)}
    >
      <GenerationPulse bpm={ride.segments[0].bpm}>
        <RideCard
          key={ride.id}
          ride={ride}
          elevation={elevation}
          onRename={name => editRide(() => ({ name }))}
          onEditSegments={editSegments}
        >
          <RideSpeedButton
            ride={storedRide}
            units={units}
            onChange={finishTimeS => editRide(() => ({ finishTimeS }))}
          />
        </RideCard>
      </GenerationPulse>
      {ride.ascentM === null && (
        <Notice message="No elevation in file, so the whole ride is one cruise section." />
      )}
      <TerrainTempoList segments={ride.segments} onEdit={editSegments} />
    </BuildLayout>
  );
}
