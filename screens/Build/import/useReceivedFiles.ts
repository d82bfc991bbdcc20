import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Navigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';

/** Imports each file that another app shares, and opens Build to show the outcome. */
export function useReceivedFiles(): void {
  const { filePicker } = useServices();
  const { activityImport } = useStores();
  const navigation = useNavigation<Navigation>();
  useEffect(
    () =>
      filePicker.subscribeToReceivedFiles(pendingFile => {
        navigation.navigate('Tabs', { screen: 'Build' }, { pop: true });
        activityImport.getState().importFile(pendingFile, null);
      }),
    [activityImport, filePicker, navigation],
  );
}
