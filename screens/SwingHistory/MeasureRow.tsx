import type { ReactElement } from 'react';
import { METHOD_ICONS } from '../../components/golf/swingOptions';
import { Icon } from '../../components/Icon';
import { ListRowFrame } from '../../components/ListRow';
import { calculateMeanSwing } from '../../domain/golf/swingMeasure';
import {
  formatSwingRatio,
  formatSwingTimes,
  METHOD_NAMES,
} from '../../domain/golf/swingText';
import { formatEditTime } from '../../domain/shelf/formatEditTime';
import type { SwingMeasure } from '../../model/swing';
import { Column } from '../../theme/layout';
import { Body, Caption, Footnote, Numeral } from '../../theme/text';

interface MeasureRowProps {
  measure: SwingMeasure;
  onPress(): void;
}

export function MeasureRow({
  measure,
  onPress,
}: MeasureRowProps): ReactElement {
  const swing = calculateMeanSwing(measure);
  return (
    <ListRowFrame onPress={onPress}>
      <Icon name={METHOD_ICONS[measure.method]} color="textSecondary" />
      <Column $grow>
        <Body $weight="medium">
          {formatSwingTimes(swing)} · {formatSwingRatio(swing)}
        </Body>
        <Caption>
          {formatEditTime(measure.createdAt, new Date())} ·{' '}
          {METHOD_NAMES[measure.method]}
        </Caption>
      </Column>
      <Column $align="flex-end">
        <Numeral $size="small">{measure.bpm}</Numeral>
        <Footnote>BPM</Footnote>
      </Column>
      <Icon name="chevron-right" color="textSecondary" />
    </ListRowFrame>
  );
}
