import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ImportStatus } from './import/ImportStatus';
import { useSelectDeviceMusic } from './useSelectDeviceMusic';

interface BuildFooterProps {
  /** The error of the last generation. */
  error: Error | null;
  isGenerating: boolean;
  onTune(): void;
  /** Null disables Generate. */
  onGenerate: (() => void) | null;
}

/** Tune and Generate, below the outcome of an import or a failed generation. */
export function BuildFooter({
  error,
  isGenerating,
  onTune,
  onGenerate,
}: BuildFooterProps): ReactElement {
  const selectDeviceMusic = useSelectDeviceMusic();

  return (
    <>
      <ImportStatus />
      <ErrorNotice
        error={error}
        offlineAction={{ label: 'Use my music', onPress: selectDeviceMusic }}
      />
      <ButtonRow>
        <Button icon="tune-variant" label="Tune" onPress={onTune} />
        <Button
          grow
          variant="primary"
          label="Generate"
          disabled={!onGenerate}
          isLoading={isGenerating}
          onPress={() => onGenerate?.()}
        />
      </ButtonRow>
    </>
  );
}
