import type { Tuning } from '../../model/tuning';

export interface TuningSectionProps {
  tuning: Tuning;
  onChange(changes: Partial<Tuning>): void;
}
