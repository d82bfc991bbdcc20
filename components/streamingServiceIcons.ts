import type { StreamingService } from '../model/streamingService';
import type { IconName } from './Icon';

export const STREAMING_SERVICE_ICONS: Record<StreamingService, IconName> = {
  spotify: 'spotify',
  appleMusic: 'apple',
  youtubeMusic: 'youtube',
};
