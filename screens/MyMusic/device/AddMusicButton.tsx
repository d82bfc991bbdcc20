import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../services/ServicesContext';
import { SCAN_TEXTS } from './scanText';
import { useScanActions } from './useScanActions';

/** Opens the picker, or on a phone a choice between it and a scan. */
export function AddMusicButton(): ReactElement {
  const { scanLocation } = useServices().musicFiles;
  const { pickFiles, scanDevice } = useScanActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="plus"
        color="accent"
        label="Add music"
        onPress={scanLocation ? () => setIsOpen(true) : pickFiles}
      />
      {isOpen && scanLocation && (
        <ActionSheet
          title="Add music"
          actions={[
            {
              icon: 'file-music-outline',
              label: 'Choose files',
              detail: 'Instep keeps its own copy of each.',
              onPress: pickFiles,
            },
            {
              ...SCAN_TEXTS[scanLocation],
              icon: 'magnify',
              onPress: scanDevice,
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
