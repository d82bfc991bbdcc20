import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { Row } from '../../theme/layout';
import { Caption, Footnote, LARGE_TEXT_MAX_SCALE } from '../../theme/text';

const LABEL_WIDTH = 88;
const ANCHOR_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface AxisLabel {
  text: string;
  /** A second line, below a larger `text`. */
  detail?: string;
  /** In points from the left edge. */
  x: number;
  /** The side of the text that is at `x`. */
  align?: keyof typeof ANCHOR_FRACTIONS;
  color?: ColorName;
}

/** Labels at positions along a chart. They are text views, so that they follow the font scale. */
export function AxisLabels({ labels }: { labels: AxisLabel[] }): ReactElement {
  return (
    <Row aria-hidden $align="flex-start">
      {labels.map(({ text, detail, x, align = 'center', color }) => {
        const textProps = {
          $align: align,
          maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
          numberOfLines: 1,
        };
        const LabelText = detail === undefined ? Footnote : Caption;
        return (
          <LabelFrame
            key={text}
            $left={x - ANCHOR_FRACTIONS[align] * LABEL_WIDTH}
          >
            <LabelText {...textProps} $weight="medium" $color={color}>
              {text}
            </LabelText>
            {detail !== undefined && (
              <Footnote {...textProps}>{detail}</Footnote>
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
