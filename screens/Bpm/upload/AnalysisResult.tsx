import { useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatClock } from '../../../domain/format/time';
import {
  MIN_VERIFIED_CONFIDENCE,
  type TempoAnalysis,
} from '../../../model/bpm';
import type { AudioFile } from '../../../services/api/postAudioFile';
import { useStores } from '../../../stores/StoresContext';
import { BuildButton } from '../BuildButton';
import { FileCard } from '../FileCard';
import { OctavePicker } from '../OctavePicker';
import { TempoDial } from '../TempoDial';
import { KeepTrackControl } from './KeepTrackControl';

interface AnalysisResultProps {
  file: AudioFile | null;
  analysis: TempoAnalysis;
}

export function AnalysisResult({
  file,
  analysis,
}: AnalysisResultProps): ReactElement {
  const { pickTrack } = useStores().trackAnalysis.getState();
  const [factor, setFactor] = useState(1);
  const bpm = analysis.bpm * factor;
  useAnnouncement(`${Math.round(analysis.bpm)} BPM`);
  return (
    <ScrollPanel
      footer={
        <ButtonRow>
          <Button grow label="New file" onPress={pickTrack} />
          <BuildButton bpm={bpm} />
        </ButtonRow>
      }
    >
      <FileCard file={file} detail={formatClock(analysis.durationS)}>
        <KeepTrackControl correctedBpm={factor === 1 ? undefined : bpm} />
      </FileCard>
      <TempoDial bpm={bpm} />
      {analysis.confidence < MIN_VERIFIED_CONFIDENCE && (
        <Notice
          tone="warning"
          message="The beat is faint, so this is an estimate. Tap along to check it."
        />
      )}
      <OctavePicker
        measuredBpm={analysis.bpm}
        measuredLabel="Measured"
        factor={factor}
        onChange={setFactor}
      />
    </ScrollPanel>
  );
}
