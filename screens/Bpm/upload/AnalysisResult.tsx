import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../../components/Button';
import { FileCard } from '../../../components/FileCard';
import { Notice } from '../../../components/Notice';
import { ScrollPanel } from '../../../components/ScrollPanel';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatClock } from '../../../domain/format/time';
import type { TempoAnalysis } from '../../../model/bpm';
import type { PickedFile } from '../../../services/FilePicker';
import { useStores } from '../../../stores/StoresContext';
import { BuildButton } from '../BuildButton';
import { OctaveDoubtCard } from '../OctaveDoubtCard';
import { OctavePicker } from '../OctavePicker';
import { TempoDial } from '../TempoDial';
import { KeepTrackControl } from './KeepTrackControl';

/** Below this fraction of a song at its tempo, the result has a warning. */
const MIN_STEADINESS = 0.7;

interface AnalysisResultProps {
  file: PickedFile | null;
  analysis: TempoAnalysis;
}

export function AnalysisResult({
  file,
  analysis,
}: AnalysisResultProps): ReactElement {
  const { factor, pickTrack, selectFactor } = useStore(
    useStores().trackAnalysis,
  );
  const warning = getWarning(analysis);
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
        <KeepTrackControl />
      </FileCard>
      <TempoDial bpm={bpm} isCompact={analysis.isOctaveUncertain} />
      {analysis.isOctaveUncertain && (
        <OctaveDoubtCard
          measuredBpm={analysis.bpm}
          alternateBpm={analysis.alternateBpm}
          analyzedFile={file && { file, analysis }}
        />
      )}
      <OctavePicker
        measuredBpm={analysis.bpm}
        measuredLabel="Measured"
        factor={factor}
        onChange={selectFactor}
      />
      {warning && <Notice tone="warning" message={warning} />}
    </ScrollPanel>
  );
}

function getWarning({ verified, steadiness }: TempoAnalysis): string | null {
  if (steadiness < MIN_STEADINESS) {
    return 'The tempo changes during this song, so this is its main tempo.';
  }
  return verified
    ? null
    : "The beat isn't clear, so this is an estimate. Tap along to check it.";
}
