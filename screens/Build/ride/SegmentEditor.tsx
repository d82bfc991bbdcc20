import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { TextButton } from '../../../components/TextButton';
import { formatMinutes } from '../../../domain/format/time';
import type { RideSegment } from '../../../model/segment';
import { Column, Row } from '../../../theme/layout';
import { Caption } from '../../../theme/text';
import { TerrainTempoRow } from './TerrainTempoRow';

interface SegmentEditorProps {
  segments: RideSegment[];
  index: number;
  onSelect(index: number): void;
  onChangeBpm(bpm: number): void;
  onClose(): void;
}

export function SegmentEditor({
  segments,
  index,
  onSelect,
  onChangeBpm,
  onClose,
}: SegmentEditorProps): ReactElement {
  const { type, startS, endS, gradePct, bpm } = segments[index];
  return (
    <Column>
      <TerrainTempoRow
        type={type}
        stepperLabel="Section BPM"
        detail={`${formatMinutes(endS - startS)} at ${Math.round(gradePct)}%`}
        bpm={bpm}
        onChange={onChangeBpm}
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
    </Column>
  );
}
