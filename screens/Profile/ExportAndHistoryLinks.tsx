import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard, ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format/numbers';
import { STREAMING_SERVICE_NAMES } from '../../model/streamingService';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';

export function ExportAndHistoryLinks(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { profile, swingMeasures } = useStores();
  const defaultExport = useStore(profile, state => state.value.defaultExport);
  const measureCount = useStore(swingMeasures, state => state.items.length);
  return (
    <ListCard>
      <ListRow
        icon="export-variant"
        label="Export to"
        value={
          defaultExport ? STREAMING_SERVICE_NAMES[defaultExport] : 'Not set'
        }
        onPress={() => navigation.navigate('ExportSettings')}
      />
      <ListRow
        icon="golf"
        label="Swing history"
        value={formatCount(measureCount, 'measure')}
        onPress={() => navigation.navigate('SwingHistory')}
      />
    </ListCard>
  );
}
