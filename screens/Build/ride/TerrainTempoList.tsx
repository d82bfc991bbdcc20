import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListRow';
import { useToasts } from '../../../components/useToasts';
import { formatCount } from '../../../domain/format/numbers';
import { formatMinutes } from '../../../domain/format/time';
import {
  restoreTerrainBpm,
  setTerrainBpm,
  summarizeTerrain,
  type TerrainSummary,
} from '../../../domain/ride/terrainBpm';
import type { RideSegment } from '../../../model/segment';
import { TerrainTempoRow } from './TerrainTempoRow';

export type SegmentsEdit = (segments: RideSegment[]) => RideSegment[];

interface TerrainTempoListProps {
  segments: RideSegment[];
  /** Returns false when the edit was not stored. */
  onEdit(edit: SegmentsEdit): boolean;
}

export function TerrainTempoList({
  segments,
  onEdit,
}: TerrainTempoListProps): ReactElement {
  const { showUndoToast } = useToasts();
  function changeBpm({ type, hasMixedBpm }: TerrainSummary, bpm: number): void {
    if (onEdit(latest => setTerrainBpm(latest, type, bpm)) && hasMixedBpm) {
      showUndoToast(`All ${type} sections now have one tempo`, () =>
        onEdit(latest => restoreTerrainBpm(latest, type, segments)),
      );
    }
  }

  return (
    <ListCard>
      {summarizeTerrain(segments).map(summary => {
        const { type, segmentCount, durationS, bpm, hasMixedBpm } = summary;
        return (
          <TerrainTempoRow
            key={type}
            type={type}
            detail={`${formatCount(segmentCount, 'section')} · ${hasMixedBpm ? 'mixed' : formatMinutes(durationS)}`}
            bpm={bpm}
            onChange={nextBpm => changeBpm(summary, nextBpm)}
          />
        );
      })}
    </ListCard>
  );
}
