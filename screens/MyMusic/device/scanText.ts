import type { ScanLocation } from '../../../services/MusicServices';

export const SCAN_TEXTS: Record<
  ScanLocation,
  { label: string; detail: string }
> = {
  sharedStorage: {
    label: 'Scan this phone',
    detail: 'Instep looks in your Music and Download folders.',
  },
  documents: {
    label: 'Scan the Instep folder',
    detail: 'Put songs in the Instep folder with Files or Finder.',
  },
};
