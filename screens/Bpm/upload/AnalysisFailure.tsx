import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { EmptyState, type Explanation } from '../../../components/EmptyState';
import { FileCard } from '../../../components/FileCard';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { getErrorMessage, hasErrorCode } from '../../../model/errors';
import type { Navigation } from '../../../navigation/routes';
import type { UploadableFile } from '../../../services/api/postAudioFile';
import { isRetryableError } from '../../../stores/bpm/runTransfer';
import { useStores } from '../../../stores/StoresContext';

interface AnalysisFailureProps {
  file: UploadableFile | null;
  error: unknown;
  onOpenTap(): void;
}

export function AnalysisFailure({
  file,
  error,
  onOpenTap,
}: AnalysisFailureProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { analyzeTrack, pickTrack } = useStores().trackAnalysis.getState();
  const explanation = explainError(error);
  useAnnouncement(getErrorMessage(error));
  return (
    <ScrollPanel
      footer={
        <ButtonRow>
          {isRetryableError(error) && (
            <Button grow label="Try again" onPress={analyzeTrack} />
          )}
          {hasErrorCode(error, 'no_steady_beat') && (
            <Button grow label="Tap instead" onPress={onOpenTap} />
          )}
          <Button
            grow
            variant="primary"
            label="Choose a file"
            onPress={pickTrack}
          />
        </ButtonRow>
      }
    >
      <FileCard file={file} />
      <EmptyState {...explanation}>
        {hasErrorCode(error, 'network_unavailable') && (
          <Button
            label="Open My music"
            onPress={() => navigation.navigate('MyMusic')}
          />
        )}
      </EmptyState>
    </ScrollPanel>
  );
}

function explainError(error: unknown): Explanation {
  const errorMessage = getErrorMessage(error);
  if (hasErrorCode(error, 'no_steady_beat')) {
    return {
      illustration: 'music-note-off-outline',
      title: errorMessage,
      message: 'If you can hear one, play the song and tap along.',
    };
  }
  if (hasErrorCode(error, 'network_unavailable')) {
    return {
      illustration: 'cloud-off-outline',
      title: errorMessage,
      message:
        "Try again when you're back online. My music can find a song's tempo without signal.",
    };
  }
  return {
    illustration: 'file-alert-outline',
    title: "Couldn't measure this file",
    message: errorMessage,
  };
}
