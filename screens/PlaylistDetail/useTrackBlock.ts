import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useToasts } from '../../components/useToasts';
import { getErrorMessage } from '../../model/errors';
import {
  blockTrack,
  type BlockRequest,
  type BlockResult,
} from '../../stores/blockTrack';
import { useStores } from '../../stores/StoresContext';

export function useTrackBlock(): UseMutationResult<
  BlockResult,
  Error,
  BlockRequest
> {
  const { showToast, showUndoToast } = useToasts();
  const stores = useStores();
  return useMutation({
    mutationFn: request => blockTrack(stores, request),
    onSuccess: ({ message, undoBlock }) => showUndoToast(message, undoBlock),
    onError: error => showToast(getErrorMessage(error)),
  });
}
