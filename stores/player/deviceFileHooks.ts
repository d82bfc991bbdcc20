import { useEffect } from 'react';
import type { Track } from '../../model/track';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../StoresContext';
import { useAudioResolver } from './useAudioResolver';

/** Measures the beats of the tracks' files, so that Listen need not wait for them. */
export function usePreparedBeats(tracks: Track[]): void {
  const { prepareBeats } = useStores().deviceMusic.getState();
  const songIds = useAudioResolver(({ findDeviceSong }) =>
    tracks.flatMap(track => findDeviceSong(track)?.id ?? []),
  );
  useEffect(() => {
    if (songIds.length > 0) {
      prepareBeats(songIds);
    }
  }, [prepareBeats, songIds]);
}

/** Detects the tracks' missing files, now and on each return to the app. Only the app deletes its own copies. */
export function useFileCheck(tracks: Track[]): void {
  const { foregroundMonitor } = useServices();
  const { readAudio } = useStores().deviceMusic.getState();
  const songIds = useAudioResolver(({ findDeviceSong }) =>
    tracks
      .flatMap(track => findDeviceSong(track) ?? [])
      .filter(song => !song.file.isCopy)
      .map(song => song.id),
  );
  useEffect(() => {
    // On a phone, `readAudio` only tests that the file exists, and marks the song when it does not.
    const checkFiles = (): Promise<unknown> =>
      Promise.allSettled(songIds.map(readAudio));
    checkFiles();
    return foregroundMonitor.subscribe(
      isForeground => isForeground && checkFiles(),
    );
  }, [foregroundMonitor, readAudio, songIds]);
}
