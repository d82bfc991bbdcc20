import { useStore } from 'zustand';
import type { MusicSource } from '../domain/playlist/musicSource';
import { hasLikedSongs } from '../domain/taste/UserTaste';
import { selectIsSignedIn } from '../stores/sessionStore';
import { useStores } from '../stores/StoresContext';
import type { Choice } from './ChoiceSheet';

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

/** Returns the sources that the user has, and `selectedSource`. */
export function useMusicSourceChoices(
  selectedSource: MusicSource,
): Choice<MusicSource>[] {
  const { session, taste } = useStores();
  const isAvailable: Record<MusicSource, boolean> = {
    catalog: true,
    device: true,
    liked: useStore(taste, hasLikedSongs),
    uploads: useStore(session, selectIsSignedIn),
  };
  return CHOICES.filter(
    ({ value }) => isAvailable[value] || value === selectedSource,
  );
}
