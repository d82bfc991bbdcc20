import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Icon } from '../../../components/Icon';
import { SensorNotice } from '../../../components/steps/SensorNotice';
import { isRunningPlaylist } from '../../../domain/steps/stepTempo';
import type { PublicPlaylist } from '../../../model/playlist';
import { useStores } from '../../../stores/StoresContext';
import { Row } from '../../../theme/layout';
import { Caption, Numeral } from '../../../theme/text';
import { RADII, SIZES, SPACING } from '../../../theme/themes';
import { describeHolding } from './describeSteps';
import { FinishRunButton, useCanFinishRun } from './FinishRunButton';

/** The runner's cadence beside music that holds its target. Renders nothing until it is switched on. */
export function LiveCadenceRow({
  playlist,
}: {
  playlist: PublicPlaylist;
}): ReactElement | null {
  const { player, steps } = useStores();
  const playback = useStore(player.listen);
  const { isCadenceOn, estimate, problem, retrySensor } = useStore(steps);
  const canFinishRun = useCanFinishRun();
  if (!isCadenceOn || !isRunningPlaylist(playlist)) {
    return null;
  }
  if (problem) {
    return <SensorNotice problem={problem} onRetry={retrySensor} />;
  }
  if (canFinishRun) {
    return <FinishRunButton />;
  }
  return (
    <Frame accessible $gap="sm" $justify="center">
      <Icon name="run" color="accent" />
      {estimate && estimate.gait !== 'none' && (
        <Cadence $color="accent">{Math.round(estimate.cadenceSpm)}</Cadence>
      )}
      <Caption>{describeHolding(estimate, playback)}</Caption>
    </Frame>
  );
}

const Cadence = styled(Numeral)`
  flex-shrink: 0;
`;

const Frame = styled(Row)`
  min-height: ${SIZES.touchTarget}px;
  padding: 0 ${SPACING.md}px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;
