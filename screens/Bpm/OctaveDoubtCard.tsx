import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { useAudition, type AnalyzedFile } from '../../stores/bpm/useAudition';
import { Card, Column } from '../../theme/layout';
import { Body, Caption } from '../../theme/text';

interface OctaveDoubtCardProps {
  measuredBpm: number;
  alternateBpm: number;
  /** Null for a song that plays in the room. */
  analyzedFile: AnalyzedFile | null;
}

/** Says that either of two tempos may be right, and plays a click at each. */
export function OctaveDoubtCard({
  measuredBpm,
  alternateBpm,
  analyzedFile,
}: OctaveDoubtCardProps): ReactElement {
  const { activeBpm, isLoading, toggleAudition } = useAudition(analyzedFile);
  const slowBpm = Math.min(measuredBpm, alternateBpm);
  const fastBpm = Math.max(measuredBpm, alternateBpm);
  return (
    <Card $padding="md" $gap="sm">
      <Column>
        <Body $weight="semiBold" $color="warning">
          This could be {Math.round(slowBpm)} or {Math.round(fastBpm)} BPM
        </Body>
        <Caption>Hear a click at each, then pick the one that fits.</Caption>
      </Column>
      <ButtonRow>
        {[slowBpm, fastBpm].map(bpm => {
          const isActive = bpm === activeBpm;
          return (
            <Button
              key={bpm}
              grow
              icon={isActive ? 'pause' : 'play'}
              label={`${isActive ? 'Stop' : 'Hear'} ${Math.round(bpm)}`}
              isLoading={isActive && isLoading}
              onPress={() => toggleAudition(bpm)}
            />
          );
        })}
      </ButtonRow>
    </Card>
  );
}
