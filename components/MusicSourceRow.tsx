import type { ReactElement } from 'react';
import type { MusicSource } from '../domain/playlist/musicSource';
import { ChoiceRow } from './ChoiceRow';
import { useMusicSourceChoices } from './useMusicSourceChoices';

interface MusicSourceRowProps {
  source: MusicSource;
  onChange(source: MusicSource): void;
}

/** Shows and changes which music a playlist draws from. */
export function MusicSourceRow({
  source,
  onChange,
}: MusicSourceRowProps): ReactElement {
  const choices = useMusicSourceChoices(source);
  return (
    <ChoiceRow
      icon="music-box-multiple-outline"
      label="Music from"
      choices={choices}
      value={source}
      onChange={onChange}
    />
  );
}
