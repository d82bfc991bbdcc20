import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { KIND_OPTIONS } from '../../components/golf/swingOptions';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackHeader } from '../../components/StackHeader';
import { KIND_NOUNS } from '../../domain/golf/swingText';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { Divider, Gutter } from '../../theme/layout';
import { SPACING } from '../../theme/themes';
import { CaptureMethodSheet } from '../SwingCapture/CaptureMethodSheet';
import { MeasureRow } from './MeasureRow';
import { TrendCard } from './TrendCard';

export function SwingHistoryScreen({
  navigation,
}: ScreenProps<'SwingHistory'>): ReactElement {
  const { swingMeasures } = useStores();
  const allMeasures = useStore(swingMeasures, state => state.items);
  const [kind, setKind] = useState(allMeasures.at(0)?.kind ?? 'full');
  const [isChoosingMethod, setIsChoosingMethod] = useState(false);
  const measures = allMeasures.filter(measure => measure.kind === kind);
  const noun = KIND_NOUNS[kind];

  return (
    <Screen
      isScrollable={measures.length === 0}
      header={
        <>
          <StackHeader title="Swing history" />
          <Gutter>
            <SegmentedControl
              label="Stroke"
              options={KIND_OPTIONS}
              value={kind}
              onChange={value => setKind(value)}
            />
          </Gutter>
        </>
      }
      footer={
        <Button
          variant="primary"
          label={`Measure a ${noun}`}
          onPress={() => setIsChoosingMethod(true)}
        />
      }
    >
      {measures.length === 0 ? (
        <EmptyState
          illustration="golf"
          title={`No ${noun}s measured yet`}
          message="Each measure is kept here, so you can see how your tempo changes."
        />
      ) : (
        <FlashList
          key={kind}
          data={measures}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<TrendCard measures={measures} />}
          ListHeaderComponentStyle={styles.header}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <MeasureRow
              measure={item}
              onPress={() =>
                navigation.navigate('SwingResult', { measureId: item.id })
              }
            />
          )}
        />
      )}
      {isChoosingMethod && (
        <CaptureMethodSheet
          kind={kind}
          onClose={() => setIsChoosingMethod(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
