import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { SEGMENT_STYLES } from '../../../components/segmentStyles';
import { Stepper } from '../../../components/Stepper';
import type { Terrain } from '../../../model/segment';
import { MAX_BPM, MIN_BPM } from '../../../model/tempo';
import { Column, Row } from '../../../theme/layout';
import { Body, Caption } from '../../../theme/text';
import { SIZES, SPACING } from '../../../theme/themes';
import { useScaledWidth } from '../../../theme/useScaledWidth';

interface TerrainTempoRowProps {
  type: Terrain;
  detail: string;
  bpm: number;
  onChange(bpm: number): void;
}

export function TerrainTempoRow({
  type,
  detail,
  bpm,
  onChange,
}: TerrainTempoRowProps): ReactElement {
  const { label, icon, color } = SEGMENT_STYLES[type];
  const minWidth = useScaledWidth(SIZES.labelMinWidth);
  return (
    <Container $gap="sm" $justify="flex-end" $wrap>
      <Icon name={icon} color={color} />
      <Column $grow style={{ minWidth }}>
        <Body $weight="medium">{label}</Body>
        <Caption>{detail}</Caption>
      </Column>
      <Stepper
        label={`${label} BPM`}
        size="medium"
        color={color}
        value={bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        onChange={onChange}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${SPACING.sm}px 0;
`;
