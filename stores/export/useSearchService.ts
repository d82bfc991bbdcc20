import { useStore } from 'zustand';
import { FALLBACK_SEARCH_SERVICE } from '../../domain/export/getSongSearchUrl';
import type { StreamingService } from '../../model/streamingService';
import { useStores } from '../StoresContext';

/** Returns the service in which a song without a preview opens. */
export function useSearchService(): StreamingService {
  return useStore(
    useStores().profile,
    state => state.value.defaultExport ?? FALLBACK_SEARCH_SERVICE,
  );
}
