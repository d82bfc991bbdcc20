import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListRow';
import { SEGMENT_STYLES } from '../../../components/segmentStyles';
import { formatCount } from '../../../domain/format/numbers';
import { formatMinutes } from '../../../domain/format/time';
import {
  setTerrainBpm,
  summarizeTerrain,
} from '../../../domain/ride/terrainBpm';
import type { RideSegment } from '../../../model/segment';
import { TerrainTempoRow } from './TerrainTempoRow';

interface TerrainTempoListProps {
  segments: RideSegment[];
  onChange(segments: RideSegment[]): void;
}

export function TerrainTempoList({
  segments,
  onChange,
}: TerrainTempoListProps): ReactElement {
  return (
    <ListCard>
      {summarizeTerrain(segments).map(
        ({ type, segmentCount, durationS, bpm, hasMixedBpm }) => (
          <TerrainTempoRow
            key={type}
            type={type}
            stepperLabel={`${SEGMENT_STYLES[type].label} BPM`}
            detail={`${formatCount(segmentCount, 'section')} · ${hasMixedBpm ? 'mixed' : formatMinutes(durationS)}`}
            bpm={bpm}
            onChange={nextBpm =>
              onChange(setTerrainBpm(segments, type, nextBpm))
            }
          />
        ),
      )}
    </ListCard>
  );
}
