import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  describeSegment,
  SEGMENT_STYLES,
} from '../../components/segmentStyles';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import type { Segment } from '../../model/segment';
import { MAX_BPM, MIN_BPM } from '../../model/tempo';

interface SegmentBpmSheetProps {
  segments: Segment[];
  segmentRef: number;
  isSaving: boolean;
  onSave(segmentRefs: number[], bpm: number): Promise<void>;
  onClose(): void;
}

export function SegmentBpmSheet({
  segments,
  segmentRef,
  isSaving,
  onSave,
  onClose,
}: SegmentBpmSheetProps): ReactElement {
  const segment = segments[segmentRef];
  const { label, color } = SEGMENT_STYLES[segment.type];
  const sameTypeRefs = segments.flatMap(({ type }, index) =>
    type === segment.type ? [index] : [],
  );
  const [bpm, setBpm] = useState(segment.bpm);
  const [isForAll, setIsForAll] = useState(false);

  async function saveBpm(): Promise<void> {
    await onSave(isForAll ? sameTypeRefs : [segmentRef], bpm);
    onClose();
  }

  return (
    <Sheet
      title={describeSegment(segment)}
      hasUnsavedInput={bpm !== segment.bpm && !isSaving}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={`Pick songs at ${bpm} BPM`}
          disabled={bpm === segment.bpm && !isForAll}
          isLoading={isSaving}
          onPress={saveBpm}
        />
      }
    >
      <Stepper
        label="Section BPM"
        size="result"
        color={color}
        value={bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        onChange={setBpm}
      />
      {sameTypeRefs.length > 1 && (
        <SwitchRow
          label={`Change all ${sameTypeRefs.length} ${label.toLowerCase()} sections`}
          value={isForAll}
          onChange={setIsForAll}
        />
      )}
    </Sheet>
  );
}
