import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { listRideNotices } from '../../../domain/activity/importNotices';
import { formatRideTitle } from '../../../domain/format/formatRideTitle';
import { getElevationPoints } from '../../../domain/ride/createRide';
import { useStores } from '../../../stores/StoresContext';
import { BuildLayout } from '../BuildLayout';
import { RideCard } from './RideCard';
import { RideEmptyState } from './RideEmptyState';
import { TerrainTempoList, type SegmentsEdit } from './TerrainTempoList';

export function RidePanel(): ReactElement {
  const { build, profile, rides } = useStores();
  const units = useStore(profile, state => state.value.units);
  const rideId = useStore(build, state => state.settings.rideId);
  const ride = useStore(
    rides,
    ({ items }) => items.find(({ id }) => id === rideId) ?? items.at(0),
  );
  const elevation = useMemo(
    () => (ride ? getElevationPoints(ride) : []),
    [ride],
  );

  if (!ride) {
    return <RideEmptyState />;
  }
  /** Edits the latest version, because an Undo can run after another device's edit has arrived. */
  const editSegments = (edit: SegmentsEdit): boolean => {
    const { items, saveItem } = rides.getState();
    const latest = items.find(({ id }) => id === ride.id);
    return (
      latest !== undefined &&
      saveItem({ ...latest, segments: edit(latest.segments) })
    );
  };

  return (
    <BuildLayout
      target={{ mode: 'ride', segments: ride.segments, elevation }}
      title={formatRideTitle(ride, units)}
    >
      <RideCard
        key={ride.id}
        ride={ride}
        elevation={elevation}
        onChangeSegments={segments => editSegments(() => segments)}
      />
      {listRideNotices(ride).map(message => (
        <Notice key={message} message={message} />
      ))}
      <TerrainTempoList segments={ride.segments} onEdit={editSegments} />
    </BuildLayout>
  );
}
