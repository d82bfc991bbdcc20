import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Column, Row } from '../theme/layout';
import { Caption } from '../theme/text';
import { ProgressBar } from './ProgressBar';
import { useAnnouncement } from './useAnnouncement';

/** The progress of sending a file, and after its last byte the wait for the server. */
export function TransferProgress({
  fraction,
}: {
  fraction: number;
}): ReactElement {
  const { colors } = useTheme();
  const isSent = fraction === 1;
  const label = isSent ? 'Analysing' : 'Uploading';
  useAnnouncement(label);
  return (
    <Column $gap="sm">
      <ProgressBar label={label} fraction={fraction} />
      <Row $justify="space-between" $wrap>
        <Caption>{label}…</Caption>
        {isSent ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Caption>{Math.floor(fraction * 100)}%</Caption>
        )}
      </Row>
    </Column>
  );
}
