import { useRef, useState, type ReactElement } from 'react';
import {
  describeSegment,
  getSegmentName,
} from '../../domain/format/segmentText';
import { listSharedSegmentRefs } from '../../domain/playlist/segmentWindows';
import type { Segment, SegmentMusic } from '../../model/segment';
import { Caption } from '../../theme/text';
import { Button } from '../Button';
import { getSegmentStyle } from '../segmentStyles';
import type { SheetHandle } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { SectionEditorSheet } from './SectionEditorSheet';

interface SegmentSheetProps {
  segments: Segment[];
  segmentRef: number;
  isSaving?: boolean;
  getSaveLabel(bpm: number): string;
  /** Returns false after a failure, which keeps the sheet open. */
  onSave(
    segmentRefs: number[],
    music: SegmentMusic,
  ): Promise<boolean> | boolean;
  onClose(): void;
}

/** The section editor for a segment of a route or a playlist, whose times are fixed. */
export function SegmentSheet({
  segments,
  segmentRef,
  isSaving = false,
  getSaveLabel,
  onSave,
  onClose,
}: SegmentSheetProps): ReactElement {
  const segment = segments[segmentRef];
  const [music, setMusic] = useState<SegmentMusic>({ bpm: segment.bpm });
  const [isForAll, setIsForAll] = useState(false);
  const sheetRef = useRef<SheetHandle>(null);
  const draft = { ...segment, ...music };
  const hasChanges =
    draft.bpm !== segment.bpm || draft.effort !== segment.effort;
  const { label, color } = getSegmentStyle(draft);
  const sharedRefs = listSharedSegmentRefs(segments, [segmentRef]);
  const sameNameRefs = [...segments.keys()].filter(
    index => getSegmentName(segments[index]) === label,
  );

  async function saveMusic(): Promise<void> {
    if (await onSave(isForAll ? sameNameRefs : [segmentRef], music)) {
      sheetRef.current?.closeSheet();
    }
  }

  return (
    <SectionEditorSheet
      ref={sheetRef}
      title={describeSegment(segment)}
      effort={draft.effort}
      bpm={draft.bpm}
      color={color}
      hasUnsavedInput={hasChanges && !isSaving}
      onChangeEffort={effort => setMusic({ ...music, effort })}
      onChangeBpm={bpm => setMusic({ ...music, bpm })}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={getSaveLabel(draft.bpm)}
          disabled={!hasChanges && !isForAll}
          isLoading={isSaving}
          onPress={saveMusic}
        />
      }
    >
      {sharedRefs.length > 1 && (
        <Caption>
          {sharedRefs.length} short sections share these songs, so they change
          together.
        </Caption>
      )}
      {sameNameRefs.some(index => !sharedRefs.includes(index)) && (
        <SwitchRow
          label={`Change all ${sameNameRefs.length} ${label.toLowerCase()} sections`}
          value={isForAll}
          onChange={setIsForAll}
        />
      )}
    </SectionEditorSheet>
  );
}
