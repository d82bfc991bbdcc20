import { ApiError } from '../../model/errors';
import {
  STREAMING_SERVICE_NAMES,
  type StreamingService,
} from '../../model/streamingService';
import type { ServerContext } from '../ServerContext';
import type { ExportProvider } from './providers/ExportProvider';

export function findProvider(
  { exportProviders }: ServerContext,
  service: StreamingService,
): ExportProvider | undefined {
  return exportProviders.find(provider => provider.service === service);
}

export function requireProvider(
  context: ServerContext,
  service: StreamingService,
): ExportProvider {
  const provider = findProvider(context, service);
  if (!provider) {
    throw new ApiError(
      'not_found',
      `Export to ${STREAMING_SERVICE_NAMES[service]} isn't available. Save a file instead.`,
    );
  }
  return provider;
}
