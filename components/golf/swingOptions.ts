import { KIND_NAMES } from '../../domain/golf/swingText';
import { swingKindSchema, type SwingMeasure } from '../../model/swing';
import type { IconName } from '../Icon';

export const KIND_OPTIONS = swingKindSchema.options.map(kind => ({
  value: kind,
  label: KIND_NAMES[kind],
}));

export const METHOD_ICONS: Record<SwingMeasure['method'], IconName> = {
  phone: 'cellphone',
  camera: 'video-outline',
  watch: 'watch-variant',
  manual: 'timer-edit-outline',
  preset: 'golf',
};
