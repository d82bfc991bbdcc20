import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { listRideNotices } from '../../../domain/activity/importNotices';
import { formatRideTitle } from '../../../domain/format/formatRideTitle';
import { getElevationPoints } from '../../../domain/ride/createRide';
import type { RideSegment } from '../../../model/segment';
import { useStores } from '../../../stores/StoresContext';
import { BuildLayout } from '../BuildLayout';
import { RideCard } from './RideCard';
import { RideEmptyState } from './RideEmptyState';
import { TerrainTempoList } from './TerrainTempoList';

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
  const saveSegments = (segments: RideSegment[]): boolean =>
    rides.getState().saveItem({ ...ride, segments });

  return (
    <BuildLayout
      target={{ mode: 'ride', segments: ride.segments, elevation }}
      title={formatRideTitle(ride, units)}
    >
      <RideCard
        key={ride.id}
        ride={ride}
        elevation={elevation}
        onChangeSegments={saveSegments}
      />
      {listRideNotices(ride).map(message => (
        <Notice key={message} message={message} />
      ))}
      <TerrainTempoList segments={ride.segments} onChange={saveSegments} />
    </BuildLayout>
  );
}
