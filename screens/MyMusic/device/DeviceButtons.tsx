import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../../components/Button';
import { convertToSong } from '../../../domain/music/convertToSong';
import { isEligibleSong } from '../../../domain/music/deviceSongStatus';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { BuildFromButton } from '../BuildFromButton';
import { SCAN_TEXTS } from './scanText';
import { useScanActions } from './useScanActions';

/** Leads to Build, or until a song is usable to the ways of adding one. */
export function DeviceButtons(): ReactElement {
  const { deviceMusic } = useStores();
  const { pickFiles, scanDevice } = useScanActions();
  // iOS scans its directory whenever the screen opens.
  const hasScanButton =
    useServices().musicFiles.scanLocation === 'sharedStorage';
  const canBuild = useStore(deviceMusic, ({ songs }) =>
    songs.some(isEligibleSong),
  );
  if (canBuild) {
    return (
      <ButtonRow>
        <BuildFromButton
          label="Build from my music"
          source="device"
          listSongs={() =>
            deviceMusic
              .getState()
              .songs.filter(isEligibleSong)
              .map(convertToSong)
          }
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button
        grow
        variant={hasScanButton ? 'outlined' : 'primary'}
        label="Choose files"
        onPress={pickFiles}
      />
      {hasScanButton && (
        <Button
          grow
          variant="primary"
          label={SCAN_TEXTS.sharedStorage.label}
          onPress={scanDevice}
        />
      )}
    </ButtonRow>
  );
}
