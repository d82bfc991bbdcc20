import type { PropsWithChildren, ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { TextButton } from '../../components/TextButton';
import {
  convertToSwingSample,
  type SwingEvents,
} from '../../domain/golf/DetectedSwing';
import {
  formatSwingRatio,
  formatSwingTimes,
} from '../../domain/golf/swingText';
import { Card, Column, Row } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';

interface SwingCardProps extends PropsWithChildren {
  title: string;
  swing: SwingEvents;
  onRedo?(): void;
}

/** Confirms one captured swing, above its trace or its frames (`children`). */
export function SwingCard({
  title,
  swing,
  onRedo,
  children,
}: SwingCardProps): ReactElement {
  const sample = convertToSwingSample(swing);
  return (
    <Card role="group" aria-label={title} $padding="md" $gap="xs">
      <Row $gap="sm">
        <Icon name="check-circle" color="success" />
        <Column $grow>
          <Body $weight="medium">{title}</Body>
          <Caption>
            {formatSwingTimes(sample)} · {formatSwingRatio(sample)}
          </Caption>
        </Column>
        {onRedo && (
          <TextButton
            icon="restore"
            label="Redo"
            accessibilityLabel={`Redo ${title.toLowerCase()}`}
            onPress={onRedo}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}
