import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';
import { MAX_FULL_AUDIO_DURATION_S } from '../../domain/playback/audioSource';
import { planAudition } from '../../domain/playback/planAudition';
import type { TempoAnalysis } from '../../model/bpm';
import type { ReadableFile } from '../../model/readableFile';
import type { AudioClip, AudioScheduler } from '../../services/AudioPlayer';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../StoresContext';

export interface AnalyzedFile {
  file: ReadableFile;
  analysis: TempoAnalysis;
}

interface AuditionControls {
  /** The tempo that is loading or playing. */
  activeBpm: number | null;
  isLoading: boolean;
  toggleAudition(bpm: number): void;
}

/** Plays a click at a candidate tempo, over `analyzedFile` if the device can decode it. */
export function useAudition(
  analyzedFile: AnalyzedFile | null,
): AuditionControls {
  const { audioPlayer } = useServices();
  const { preview } = useStores().player;
  const { auditionBpm, isLoading, playAudition, stopSound } = useStore(preview);
  // Decoded once, so that switching between two tempos is immediate.
  const clipRef = useRef<Promise<AudioClip | null> | null>(null);

  useFocusEffect(
    useCallback(
      () =>
        function releaseAudition(): void {
          clipRef.current = null;
          if (preview.getState().auditionBpm !== null) {
            preview.getState().stopSound();
          }
        },
      [preview],
    ),
  );

  function toggleAudition(bpm: number): void {
    if (bpm === auditionBpm) {
      stopSound();
      return;
    }
    clipRef.current ??= decodeFile(audioPlayer, analyzedFile).catch(() => null);
    playAudition(
      planAudition(bpm, analyzedFile?.analysis ?? null),
      clipRef.current,
    );
  }

  return { activeBpm: auditionBpm, isLoading, toggleAudition };
}

async function decodeFile(
  audioScheduler: AudioScheduler,
  analyzedFile: AnalyzedFile | null,
): Promise<AudioClip | null> {
  if (
    !analyzedFile ||
    analyzedFile.analysis.durationS > MAX_FULL_AUDIO_DURATION_S
  ) {
    return null;
  }
  const { file } = analyzedFile;
  const bytes = await file.readBytes(0, file.sizeBytes);
  // `bytes` can be a view of a larger buffer.
  return audioScheduler.decodeClip(new Uint8Array(bytes).buffer);
}
