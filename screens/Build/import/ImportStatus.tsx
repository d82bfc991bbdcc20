import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { TextButton } from '../../../components/TextButton';
import { getErrorMessage } from '../../../model/errors';
import { useStores } from '../../../stores/StoresContext';
import { Card, Column, Row } from '../../../theme/layout';
import { Caption } from '../../../theme/text';

/** The progress or the outcome of a file import. */
export function ImportStatus(): ReactElement | null {
  const { step, resetImport } = useStore(useStores().activityImport);
  const dismissal = { label: 'OK', onPress: resetImport };

  if (step.name === 'reading') {
    return (
      <Card $padding="md">
        <Row $gap="lg">
          <Column $grow $gap="sm">
            <Caption $color="textPrimary" numberOfLines={1}>
              Reading {step.fileName}
            </Caption>
            <ProgressBar
              label="Import progress"
              fraction={step.percent / 100}
            />
          </Column>
          <TextButton label="Cancel" onPress={resetImport} />
        </Row>
      </Card>
    );
  }
  if (step.name === 'failed') {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(step.error)}
        action={dismissal}
      />
    );
  }
  if (step.name === 'done' && step.notices.length > 0) {
    const [message, ...otherNotices] = step.notices;
    return (
      <Notice
        tone="warning"
        message={message}
        detail={otherNotices.join(' ') || undefined}
        action={dismissal}
      />
    );
  }
  return null;
}
