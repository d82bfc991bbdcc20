import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { ListCard } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import type { SwingTempo } from '../../model/swing';
import {
  MAX_CUE_PAUSE_S,
  MIN_CUE_PAUSE_S,
} from '../../stores/player/listenSettingsStore';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';
import { Body } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { useScaledWidth } from '../../theme/useScaledWidth';
import { SwingRow } from './SwingRow';

export function CueControls({ swing }: { swing: SwingTempo }): ReactElement {
  const { listen, settings } = useStores().player;
  const { availability, mode, selectMode } = useStore(listen);
  const { areCuesOn, cuePauseS, changeSettings } = useStore(settings);
  const minWidth = useScaledWidth(SIZES.labelMinWidth);
  return (
    <ListCard>
      <SwitchRow
        label="Swing cues"
        detail="Takeaway, top, impact"
        value={areCuesOn}
        onChange={value => changeSettings({ areCuesOn: value })}
      />
      {areCuesOn && <SwingRow ownSwing={swing} />}
      {areCuesOn && (
        <PauseRow $gap="sm" $justify="flex-end" $wrap>
          <Body $weight="medium" $grow style={{ minWidth }}>
            Between swings
          </Body>
          <Stepper
            label="time between swings"
            size="small"
            value={cuePauseS}
            valueText={`${cuePauseS} s`}
            min={MIN_CUE_PAUSE_S}
            max={MAX_CUE_PAUSE_S}
            onChange={value => changeSettings({ cuePauseS: value })}
          />
        </PauseRow>
      )}
      {availability !== 'none' && mode !== 'coach' && (
        <SwitchRow
          label="Music"
          value={mode !== 'clickOnly'}
          onChange={hasMusic => selectMode(hasMusic ? 'sequence' : 'clickOnly')}
        />
      )}
    </ListCard>
  );
}

const PauseRow = styled(Row)`
  padding: ${SPACING.sm}px 0;
`;
