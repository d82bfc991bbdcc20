import { useRef, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { useServices } from '../../services/ServicesContext';
import { Column, Row } from '../../theme/layout';
import { Body, Caption, Numeral } from '../../theme/text';
import { SPACING } from '../../theme/themes';
import type { LibrarySource } from './librarySources';

interface SourceSheetProps {
  source: LibrarySource;
  onChooseFile(): void;
  onClose(): void;
}

export function SourceSheet({
  source: { name, steps, alternative, hostname },
  onChooseFile,
  onClose,
}: SourceSheetProps): ReactElement {
  const { shareService } = useServices();
  const sheetRef = useRef<SheetHandle>(null);

  function chooseFile(): void {
    sheetRef.current?.closeSheet(onChooseFile);
  }

  return (
    <Sheet
      ref={sheetRef}
      title={name}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label="Choose the file"
          onPress={chooseFile}
        />
      }
    >
      <Column $gap="lg">
        {steps.map((step, index) => (
          <Row key={step} $gap="sm" $align="baseline">
            <StepNumber $size="small" $color="accent">
              {index + 1}
            </StepNumber>
            <Body $grow>{step}</Body>
          </Row>
        ))}
        {alternative !== undefined && <Caption>{alternative}</Caption>}
        {hostname !== undefined && (
          <Button
            icon="open-in-new"
            label={`Open ${hostname}`}
            onPress={() => shareService.openUrl(`https://${hostname}`)}
          />
        )}
      </Column>
    </Sheet>
  );
}

const StepNumber = styled(Numeral)`
  width: ${SPACING.xl}px;
`;
