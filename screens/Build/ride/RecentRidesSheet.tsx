import { useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { DividedList, ListRow } from '../../../components/ListRow';
import { Sheet, type SheetHandle } from '../../../components/Sheet';
import { useToasts } from '../../../components/useToasts';
import {
  formatRideDate,
  formatRideSummary,
} from '../../../domain/format/activityText';
import type { Ride } from '../../../model/ride';
import type { Units } from '../../../model/user';
import { useStores } from '../../../stores/StoresContext';
import { Column, Row } from '../../../theme/layout';

interface RecentRidesSheetProps {
  selectedId: string;
  units: Units;
  onClose(): void;
}

export function RecentRidesSheet({
  selectedId,
  units,
  onClose,
}: RecentRidesSheetProps): ReactElement {
  const { showUndoToast } = useToasts();
  const { activityImport, build, rides } = useStores();
  const { items, deleteItem } = useStore(rides);
  const sheetRef = useRef<SheetHandle>(null);

  function importRide(): void {
    sheetRef.current?.closeSheet(() =>
      activityImport.getState().startImport('ride'),
    );
  }

  function selectRide(rideId: string): void {
    onClose();
    build.getState().updateSettings({ rideId });
  }

  function deleteRide(ride: Ride): void {
    onClose();
    const undoDeletion = deleteItem(ride.id);
    if (!undoDeletion) {
      return;
    }
    showUndoToast(`Deleted “${ride.name}”`, () => {
      const rideId = undoDeletion();
      const { settings, updateSettings } = build.getState();
      if (rideId && settings.rideId === ride.id) {
        updateSettings({ rideId });
      }
    });
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Recent rides"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          icon="tray-arrow-down"
          label="Import ride"
          onPress={importRide}
        />
      }
    >
      <DividedList>
        {items.map(ride => (
          <Row key={ride.id} $gap="xs">
            <Column $grow>
              <ListRow
                label={ride.name}
                detail={`${formatRideDate(ride)}\n${formatRideSummary(ride, units)}`}
                isSelected={ride.id === selectedId}
                onPress={() => selectRide(ride.id)}
              />
            </Column>
            <IconButton
              icon="trash-can-outline"
              color="textSecondary"
              label={`Delete ${ride.name}`}
              onPress={() => deleteRide(ride)}
            />
          </Row>
        ))}
      </DividedList>
    </Sheet>
  );
}
