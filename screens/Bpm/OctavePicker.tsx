import type { ReactElement } from 'react';
import { TileGroup, type TileOption } from '../../components/TileGroup';
import { MAX_BPM, MIN_BPM, targetBpmSchema } from '../../model/tempo';
import { uploadBpmSchema } from '../../model/upload';
import { Column } from '../../theme/layout';
import { Caption, Numeral } from '../../theme/text';
import { useLayoutSize } from '../../theme/useLayoutSize';

interface OctavePickerProps {
  /** Null until there is a measurement. */
  measuredBpm: number | null;
  /** The label of `measuredBpm` itself. */
  measuredLabel: string;
  /** 0.5, 1 or 2. */
  factor: number;
  onChange(factor: number): void;
}

/** Chooses between a measured tempo, its half and its double. */
export function OctavePicker({
  measuredBpm,
  measuredLabel,
  factor,
  onChange,
}: OctavePickerProps): ReactElement {
  const { hasLargeText } = useLayoutSize();
  const isOutOfRange =
    measuredBpm !== null &&
    !targetBpmSchema.safeParse(Math.round(measuredBpm * factor)).success;

  function createOption(value: number, label: string): TileOption<number> {
    const bpm = measuredBpm && measuredBpm * value;
    return {
      value,
      label,
      // No song can be kept at such a tempo.
      disabled:
        value !== 1 && bpm !== null && !uploadBpmSchema.safeParse(bpm).success,
      renderGlyph: color => (
        <Numeral $color={color}>{bpm === null ? '–' : Math.round(bpm)}</Numeral>
      ),
    };
  }

  return (
    <Column $gap="sm">
      <TileGroup
        label="Tempo"
        options={[
          createOption(0.5, hasLargeText ? 'Half' : 'Half time'),
          createOption(1, measuredLabel),
          createOption(2, hasLargeText ? 'Double' : 'Double time'),
        ]}
        value={factor}
        onChange={onChange}
      />
      {isOutOfRange && (
        <Caption $align="center">
          Playlists run from {MIN_BPM} to {MAX_BPM} BPM.
        </Caption>
      )}
    </Column>
  );
}
