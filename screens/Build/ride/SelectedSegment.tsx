import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SegmentSheet } from '../../../components/section/SegmentSheet';
import { SEGMENT_STYLES } from '../../../components/segmentStyles';
import { TextButton } from '../../../components/TextButton';
import { formatMinutes } from '../../../domain/format/time';
import type { RideSegment } from '../../../model/segment';
import { Column, Row } from '../../../theme/layout';
import { Caption } from '../../../theme/text';

interface SelectedSegmentProps {
  segments: RideSegment[];
  index: number;
  onSelect(index: number): void;
  /** Returns false when the edit was not stored. */
  onChangeBpm(indexes: number[], bpm: number): boolean;
  onClose(): void;
}

/** The segment under the chart's marker. Pressing it opens the section editor. */
export function SelectedSegment({
  segments,
  index,
  onSelect,
  onChangeBpm,
  onClose,
}: SelectedSegmentProps): ReactElement {
  const { type, startS, endS, gradePct, bpm } = segments[index];
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Column>
      <ListRow
        {...SEGMENT_STYLES[type]}
        detail={`${formatMinutes(endS - startS)} at ${Math.round(gradePct)}%`}
        value={`${bpm} BPM`}
        onPress={() => setIsEditing(true)}
      />
      <Row $justify="space-between" $wrap>
        <Row>
          <IconButton
            icon="chevron-left"
            label="Previous section"
            disabled={index === 0}
            onPress={() => onSelect(index - 1)}
          />
          <Caption aria-live="polite">
            Section {index + 1} of {segments.length}
          </Caption>
          <IconButton
            icon="chevron-right"
            label="Next section"
            disabled={index === segments.length - 1}
            onPress={() => onSelect(index + 1)}
          />
        </Row>
        <TextButton label="Done" onPress={onClose} />
      </Row>
      {isEditing && (
        <SegmentSheet
          segments={segments}
          segmentRef={index}
          getSaveLabel={draftBpm => `Use ${draftBpm} BPM`}
          onSave={(indexes, music) => onChangeBpm(indexes, music.bpm)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}
