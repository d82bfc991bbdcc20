import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showToast } from '../../components/ToastHost';
import { getErrorMessage } from '../../model/errors';
import {
  blockTrack,
  type BlockRequest,
  type BlockResult,
} from '../../stores/blockTrack';
import { useStores } from '../../stores/StoresContext';
import { showUndoToast } from './showUndoToast';

export function useTrackBlock(): UseMutationResult<
  BlockResult,
  Error,
  BlockRequest
> {
  const stores = useStores();
  return useMutation({
    mutationFn: request => blockTrack(stores, request),
    onSuccess: ({ message, undoBlock }) => showUndoToast(message, undoBlock),
    onError: error => showToast(getErrorMessage(error)),
  });
}
