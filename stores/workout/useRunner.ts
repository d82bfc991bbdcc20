import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createRunner, type Runner } from '../../domain/run/Runner';
import { useStores } from '../StoresContext';

export function useRunner(): Runner {
  const { profile, runSettings } = useStores();
  const settings = useStore(runSettings, state => state.value);
  const heightCm = useStore(profile, state => state.value.heightCm);
  return useMemo(() => createRunner(settings, heightCm), [settings, heightCm]);
}
