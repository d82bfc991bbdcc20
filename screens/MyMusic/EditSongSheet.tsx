import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { parseDecimal } from '../../domain/format/numbers';
import { findOctaveFactor } from '../../domain/tempo/findOctaveFactor';
import {
  uploadCorrectionSchema,
  type UploadCorrection,
} from '../../model/upload';
import { BpmField, formatBpm } from './BpmField';

interface EditSongSheetProps {
  song: { title: string; artist: string; bpm: number | null };
  measuredBpm: number | null;
  correction: UseMutationResult<unknown, Error, UploadCorrection>;
  onClose(): void;
}

/** Edits a draft of a song's title, artist and tempo. */
export function EditSongSheet({
  song,
  measuredBpm,
  correction,
  onClose,
}: EditSongSheetProps): ReactElement {
  const initialBpmText = song.bpm === null ? '' : formatBpm(song.bpm);
  const [title, setTitle] = useState(song.title);
  const [artist, setArtist] = useState(song.artist);
  const [bpmText, setBpmText] = useState(initialBpmText);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  // Sending an unchanged tempo would round it and mark it as verified.
  const changes = {
    ...(title !== song.title && { title }),
    ...(artist !== song.artist && { artist }),
    ...(bpmText !== initialBpmText && { bpm: parseDecimal(bpmText) }),
  };
  const result = uploadCorrectionSchema.safeParse(changes);
  const errors =
    hasSubmitted && result.error
      ? z.flattenError(result.error).fieldErrors
      : {};

  function submitChanges(): void {
    setHasSubmitted(true);
    if (result.success) {
      correction.mutate(result.data, { onSuccess: onClose });
    }
  }

  return (
    <Sheet
      title="Edit song"
      hasUnsavedInput={Object.keys(changes).length > 0}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label="Save"
          isLoading={correction.isPending}
          onPress={submitChanges}
        />
      }
    >
      <TextField
        label="Title"
        value={title}
        error={errors.title?.[0]}
        onChangeText={setTitle}
      />
      <TextField
        label="Artist"
        value={artist}
        error={errors.artist?.[0]}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setArtist}
      />
      <BpmField
        value={bpmText}
        error={errors.bpm?.[0]}
        onChangeText={setBpmText}
        onSubmitEditing={submitChanges}
      />
      {measuredBpm !== null &&
        findOctaveFactor(measuredBpm, song.bpm ?? measuredBpm) === null && (
          <Notice
            message={`Instep measured ${formatBpm(measuredBpm)} BPM`}
            detail="The click follows the beat only at that tempo, its half or its double."
            action={{
              label: 'Use',
              accessibilityLabel: 'Use the measured tempo',
              onPress: () => setBpmText(formatBpm(measuredBpm)),
            }}
          />
        )}
      <ErrorNotice error={correction.error} />
    </Sheet>
  );
}
