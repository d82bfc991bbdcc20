import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  TextButton,
  type TextButtonProps,
} from '../../../components/TextButton';
import { formatCount } from '../../../domain/format/numbers';
import { Card, Row } from '../../../theme/layout';
import { Body, Footnote } from '../../../theme/text';
import { SPACING } from '../../../theme/themes';

interface ProgressCardProps {
  title: string;
  doneCount: number;
  totalCount: number;
  /** Follows the counts. */
  detail?: string;
  action: TextButtonProps;
}

export function ProgressCard({
  title,
  doneCount,
  totalCount,
  detail,
  action,
}: ProgressCardProps): ReactElement {
  const countText = `${doneCount.toLocaleString('en')} of ${formatCount(totalCount, 'song')}`;
  return (
    <Card $padding="md" $gap="sm">
      <Row $justify="space-between" $gap="sm">
        <Body $weight="medium" $grow>
          {title}
        </Body>
        <ActionArea>
          <TextButton {...action} />
        </ActionArea>
      </Row>
      <ProgressBar label={title} fraction={doneCount / totalCount} />
      <Footnote>{detail ? `${countText} · ${detail}` : countText}</Footnote>
    </Card>
  );
}

/** The button's touch target is taller than its label. */
const ActionArea = styled.View`
  margin: -${SPACING.sm}px 0;
`;
