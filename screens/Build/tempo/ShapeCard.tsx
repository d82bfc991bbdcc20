import { memo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import { formatMinutes } from '../../../domain/format/time';
import type { Shape } from '../../../model/tempo';
import { Card, Row } from '../../../theme/layout';
import { Body, Caption, Footnote } from '../../../theme/text';
import { SPACING } from '../../../theme/themes';
import { ShapeCurve } from './ShapeCurve';

const CURVE_TEXT = {
  rise: {
    title: 'Start easy, finish fast',
    help: 'Each song is a little faster than the last, from your start BPM to your end BPM.',
  },
  bell: {
    title: 'Warm up, peak, cool down',
    help: 'Songs speed up to your peak BPM halfway through, then ease back to where they started.',
  },
  fade: {
    title: 'Start fast, wind down',
    help: 'Each song is a little slower than the last, from your start BPM to your end BPM.',
  },
};

interface ShapeCardProps {
  shape: Shape;
  durationS: number;
}

export const ShapeCard = memo(function ShapeCardView({
  shape,
  durationS,
}: ShapeCardProps): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { title, help } = CURVE_TEXT[shape.curve];
  return (
    <Card $padding="md">
      <Header>
        <Body $weight="medium" $grow>
          {title}
        </Body>
        <IconButton
          icon={isHelpOpen ? 'information' : 'information-outline'}
          label={isHelpOpen ? 'Hide help' : 'About shapes'}
          color="textSecondary"
          onPress={() => setIsHelpOpen(!isHelpOpen)}
        />
      </Header>
      {isHelpOpen && <Caption>{help}</Caption>}
      <ShapeCurve
        shape={shape}
        label={`${title}: ${shape.startBpm} to ${shape.endBpm} BPM`}
      />
      <Row aria-hidden>
        <Footnote $grow>0</Footnote>
        <Footnote>{formatMinutes(durationS / 2)}</Footnote>
        <Footnote $grow $align="right">
          {formatMinutes(durationS)}
        </Footnote>
      </Row>
    </Card>
  );
});

const Header = styled(Row)`
  margin: -${SPACING.sm}px -${SPACING.sm}px -${SPACING.xs}px 0;
`;
