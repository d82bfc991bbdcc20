import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FileCard } from '../../../components/FileCard';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { TransferProgress } from '../../../components/TransferProgress';
import { formatByteCount } from '../../../domain/format/formatByteCount';
import { MAX_AUDIO_FILE_BYTES } from '../../../model/bpm';
import type { Navigation } from '../../../navigation/routes';
import { useStores } from '../../../stores/StoresContext';
import { Dial, DialFace, DialIcon } from '../Dial';
import { PulsingRings } from '../DialRings';
import { AnalysisFailure } from './AnalysisFailure';
import { AnalysisResult } from './AnalysisResult';

export function UploadPanel({
  onOpenTap,
}: {
  onOpenTap(): void;
}): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { trackAnalysis } = useStores();
  const file = useStore(trackAnalysis, state => state.file);
  const analysis = useStore(trackAnalysis, state => state.analysis);
  const { pickTrack, resetAnalysis } = trackAnalysis.getState();

  if (analysis.status === 'done') {
    return <AnalysisResult file={file} analysis={analysis.result} />;
  }
  if (analysis.status === 'failed') {
    return (
      <AnalysisFailure
        file={file}
        error={analysis.error}
        onOpenTap={onOpenTap}
      />
    );
  }
  if (analysis.status === 'sending') {
    return (
      <ScrollPanel footer={<Button label="Cancel" onPress={resetAnalysis} />}>
        <FileCard file={file}>
          <TransferProgress fraction={analysis.fraction} />
        </FileCard>
        <Dial>
          {diameter => (
            <>
              <PulsingRings isActive />
              <DialFace>
                <DialIcon name="waveform" diameter={diameter} />
              </DialFace>
            </>
          )}
        </Dial>
      </ScrollPanel>
    );
  }
  return (
    <ScrollPanel
      footer={
        <ButtonRow>
          <Button
            grow
            label="My uploads"
            onPress={() => navigation.navigate('MyMusic', { list: 'uploads' })}
          />
          <Button
            grow
            variant="primary"
            label="Choose a file"
            onPress={pickTrack}
          />
        </ButtonRow>
      }
    >
      <EmptyState
        illustration="file-music-outline"
        title="Measure your own song"
        message={`MP3, M4A, FLAC, Ogg, Opus, WebM, WAV or AIFF, up to ${formatByteCount(MAX_AUDIO_FILE_BYTES)}. It isn't stored unless you keep it.`}
      />
    </ScrollPanel>
  );
}
