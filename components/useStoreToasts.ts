import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../stores/StoresContext';
import { STORAGE_FULL_MESSAGE } from '../stores/sync/StorageFullError';
import { useToasts } from './useToasts';

/** Shows a toast for the events that can occur on any screen: a deleted account and a full storage. */
export function useStoreToasts(): void {
  const { session, sync } = useStores();
  const { showToast } = useToasts();
  const hasDeletionNotice = useStore(session, state => state.hasDeletionNotice);
  const storageFailureCount = useStore(
    sync,
    state => state.storageFailureCount,
  );

  useEffect(() => {
    if (hasDeletionNotice) {
      showToast('Your account was deleted');
      session.getState().dismissDeletionNotice();
    }
  }, [hasDeletionNotice, session, showToast]);

  useEffect(() => {
    if (storageFailureCount > 0) {
      showToast(`Not saved. ${STORAGE_FULL_MESSAGE}`);
    }
  }, [showToast, storageFailureCount]);
}
