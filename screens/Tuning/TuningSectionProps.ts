import type { Tuning } from '../../model/tuning';

/** A section is memoised and takes only its own fields, so a slider drag renders no other section. */
export type TuningSectionProps<Field extends keyof Tuning> = Pick<
  Tuning,
  Field
> & {
  onChange(changes: Partial<Pick<Tuning, Field>>): void;
};
