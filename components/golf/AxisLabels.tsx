import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { Row } from '../../theme/layout';
import { Caption, Footnote, LARGE_TEXT_MAX_SCALE } from '../../theme/text';

const LABEL_WIDTH = 88;

const TEXT_PROPS = {
  $align: 'center',
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
  numberOfLines: 1,
} as const;

interface AxisLabel {
  text: string;
  /** A second line, below a larger `text`. */
  detail?: string;
  /** The label's centre, in points from the left edge. */
  x: number;
  color?: ColorName;
}

/** Labels at positions along a chart. They are text views, so that they follow the font scale. */
export function AxisLabels({ labels }: { labels: AxisLabel[] }): ReactElement {
  return (
    <Row aria-hidden $align="flex-start">
      {labels.map(({ text, detail, x, color }) => {
        const LabelText = detail === undefined ? Footnote : Caption;
        return (
          <LabelFrame key={text} $left={x - LABEL_WIDTH / 2}>
            <LabelText {...TEXT_PROPS} $weight="medium" $color={color}>
              {text}
            </LabelText>
            {detail !== undefined && (
              <Footnote {...TEXT_PROPS}>{detail}</Footnote>
            )}
          </LabelFrame>
        );
      })}
    </Row>
  );
}

/** The negative margin cancels the width, so each label starts at 0 and still gives the row its height. */
const LabelFrame = styled.View<{ $left: number }>`
  left: ${({ $left }) => $left}px;
  width: ${LABEL_WIDTH}px;
  margin-right: ${-LABEL_WIDTH}px;
`;
