import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { MusicSource } from '../domain/playlist/musicSource';
import { hasLikedSongs } from '../domain/taste/UserTaste';
import { selectIsSignedIn } from '../stores/sessionStore';
import { useStores } from '../stores/StoresContext';
import { ChoiceRow, type Choice } from './ChoiceRow';

const CHOICES: Choice<MusicSource>[] = [
  {
    value: 'catalog',
    label: 'The catalogue',
    detail: 'Every song Instep knows. Needs a connection.',
  },
  {
    value: 'device',
    label: 'This device',
    detail: 'Your own files, in full and without signal.',
  },
  {
    value: 'liked',
    label: 'Liked songs',
    detail: 'Catalogue songs you liked or imported.',
  },
  { value: 'uploads', label: 'My uploads', detail: 'Songs in your account.' },
];

interface MusicSourceRowProps {
  source: MusicSource;
  onChange(source: MusicSource): void;
}

/** Shows which music a playlist draws from, and offers the sources that the user has. */
export function MusicSourceRow({
  source,
  onChange,
}: MusicSourceRowProps): ReactElement {
  const { session, taste } = useStores();
  const isAvailable: Record<MusicSource, boolean> = {
    catalog: true,
    device: true,
    liked: useStore(taste, hasLikedSongs),
    uploads: useStore(session, selectIsSignedIn),
  };
  return (
    <ChoiceRow
      icon="music-box-multiple-outline"
      label="Music from"
      choices={CHOICES.filter(
        ({ value }) => isAvailable[value] || value === source,
      )}
      value={source}
      onChange={onChange}
    />
  );
}
