import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { KIND_OPTIONS } from '../../../components/golf/swingOptions';
import { IconButton } from '../../../components/IconButton';
import { ResultCard } from '../../../components/ResultCard';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createGolfTarget } from '../../../domain/golf/createGolfTarget';
import { calculateMeanSwing } from '../../../domain/golf/swingMeasure';
import { getPresetSwing } from '../../../domain/golf/swingPresets';
import { calculateSwingRhythm } from '../../../domain/golf/swingTempo';
import { describeRhythm } from '../../../domain/golf/swingText';
import { useStores } from '../../../stores/StoresContext';
import { Column } from '../../../theme/layout';
import { Caption } from '../../../theme/text';
import { SPACING } from '../../../theme/themes';
import { useStartListening } from '../../Listen/useStartListening';
import { BuildLayout } from '../BuildLayout';
import { GenerationPulse } from '../GenerationPulse';
import { LengthSlider } from '../LengthSlider';
import { BeatDiagram } from './BeatDiagram';
import { MeasureButtons } from './MeasureButtons';
import { SwingTiles } from './SwingTiles';

export function GolfPanel(): ReactElement {
  const { build, golf, swingMeasures } = useStores();
  const startListening = useStartListening();
  const durationS = useStore(build, state => state.settings.durationS);
  const { kind, preset, measureIds } = useStore(golf, state => state.settings);
  const measures = useStore(swingMeasures, state => state.items);
  const { selectKind } = golf.getState();

  const selectedMeasure = measures.find(({ id }) => id === measureIds[kind]);
  const selectedPreset = selectedMeasure ? null : preset;
  const swing = selectedMeasure
    ? calculateMeanSwing(selectedMeasure)
    : getPresetSwing(preset, kind);
  const { bpm } = calculateSwingRhythm(swing);
  const target = createGolfTarget(swing, selectedPreset, durationS);

  function playClick(): void {
    startListening({ ...target, tracks: [], totalS: 0 }, 'clickOnly');
  }

  return (
    <BuildLayout target={target} title={target.title}>
      <GenerationPulse bpm={bpm}>
        <ResultCard bpm={bpm}>
          <Column $gap="xs">
            <BeatDiagram swing={swing} />
            <Caption $align="center">{describeRhythm(swing)}</Caption>
          </Column>
          <CardCorner>
            <IconButton
              icon="volume-high"
              color="accent"
              label="Hear the tempo"
              onPress={playClick}
            />
          </CardCorner>
        </ResultCard>
      </GenerationPulse>
      <SegmentedControl
        label="Stroke"
        options={KIND_OPTIONS}
        value={kind}
        onChange={selectKind}
      />
      <SwingTiles selectedMeasure={selectedMeasure} />
      <MeasureButtons kind={kind} />
      <LengthSlider />
    </BuildLayout>
  );
}

const CardCorner = styled.View`
  position: absolute;
  top: ${SPACING.xs}px;
  right: ${SPACING.xs}px;
`;
