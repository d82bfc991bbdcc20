import type { ReactElement, ReactNode } from 'react';
import { EFFORT_NAMES } from '../../domain/format/segmentText';
import { effortSchema, type Effort } from '../../model/segment';
import { MAX_BPM, MIN_BPM } from '../../model/tempo';
import type { ColorName } from '../../theme/colors';
import { Card } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { Sheet, type SheetProps } from '../Sheet';
import { Stepper } from '../Stepper';
import { TextButton, type TextButtonProps } from '../TextButton';
import { TileGroup } from '../TileGroup';

const EFFORT_OPTIONS = effortSchema.options.map(value => ({
  value,
  label: EFFORT_NAMES[value],
}));

interface SectionEditorSheetProps extends SheetProps {
  /** A route's section has no effort. */
  effort?: Effort;
  bpm: number;
  /** Says where `bpm` comes from. */
  bpmCaption?: string;
  bpmAction?: TextButtonProps;
  color: ColorName;
  /** Shown between the effort and the tempo. `children` follow the tempo. */
  lengthFields?: ReactNode;
  onChangeEffort(effort: Effort): void;
  onChangeBpm(bpm: number): void;
}

/** The editor of one section of a workout, a route or a playlist. The caller holds the draft. */
export function SectionEditorSheet({
  effort,
  bpm,
  bpmCaption = 'BPM',
  bpmAction,
  color,
  lengthFields,
  onChangeEffort,
  onChangeBpm,
  children,
  ...sheetProps
}: SectionEditorSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {effort && (
        <TileGroup
          label="Effort"
          options={EFFORT_OPTIONS}
          value={effort}
          onChange={onChangeEffort}
        />
      )}
      {lengthFields}
      <Card $background="background" $padding="md" $gap="xs">
        <Caption $align="center">{bpmCaption}</Caption>
        <Stepper
          label="Section BPM"
          color={color}
          value={bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          onChange={onChangeBpm}
        />
        {bpmAction && <TextButton {...bpmAction} />}
      </Card>
      {children}
    </Sheet>
  );
}
