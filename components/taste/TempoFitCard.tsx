import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { formatCount } from '../../domain/format/numbers';
import { formatMinutes } from '../../domain/format/time';
import {
  summarizeTempos,
  widenToLockRange,
  type SummarizedSong,
} from '../../domain/taste/summarizeTempos';
import { MAX_BPM, MIN_BPM } from '../../model/tempo';
import { useStores } from '../../stores/StoresContext';
import { useCadenceBpm } from '../../stores/taste/useCadenceBpm';
import { Card, Column, Row } from '../../theme/layout';
import {
  Caption,
  Footnote,
  LARGE_TEXT_MAX_SCALE,
  Numeral,
} from '../../theme/text';
import { RADII, SIZES, SPACING } from '../../theme/themes';

const CHART_HEIGHT = 72;
const AXIS_BPMS = [MIN_BPM, (MIN_BPM + MAX_BPM) / 2, MAX_BPM];

/** The number of `songs`, their tempos as a histogram, and how much of them fits the user's running cadence. */
export function TempoFitCard({
  songs,
  canLock = false,
}: {
  songs: SummarizedSong[];
  /** True when the songs play in full, so that Lock to target can change their tempo. */
  canLock?: boolean;
}): ReactElement {
  const targetBpm = useCadenceBpm();
  const tuning = useStore(useStores().build, state => state.settings.tuning);
  const { bins, fittingSongCount, fittingDurationS } = useMemo(
    () =>
      summarizeTempos(
        songs,
        targetBpm,
        canLock ? widenToLockRange(tuning, targetBpm) : tuning,
      ),
    [songs, targetBpm, tuning, canLock],
  );
  const maxBinCount = Math.max(1, ...bins.map(({ songCount }) => songCount));
  const fittingTime = formatMinutes(fittingDurationS);
  return (
    <Card
      accessible
      role="img"
      aria-label={`${formatCount(songs.length, 'song')}. Your cadence of ${targetBpm} BPM fits ${fittingSongCount} of them, ${fittingTime} of music.`}
      $background="accentSurface"
      $gap="sm"
    >
      <Figures $wrap $justify="space-between" $align="flex-end">
        <Column>
          <Numeral $size="display" $color="accent">
            {songs.length.toLocaleString('en')}
          </Numeral>
          <Caption maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {songs.length === 1 ? 'song' : 'songs'}
          </Caption>
        </Column>
        <Column $align="flex-end">
          <Numeral $color="highlight">{fittingTime}</Numeral>
          <Caption maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            fits your run at {targetBpm}
          </Caption>
        </Column>
      </Figures>
      <Chart $align="flex-end">
        {bins.map((bin, index) => (
          <Bar
            key={index}
            $height={Math.round((CHART_HEIGHT * bin.songCount) / maxBinCount)}
            $isFitting={bin.fittingSongCount > 0}
          />
        ))}
      </Chart>
      <Row $justify="space-between">
        {AXIS_BPMS.map(bpm => (
          <Footnote key={bpm} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {bpm}
          </Footnote>
        ))}
      </Row>
    </Card>
  );
}

const Figures = styled(Row)`
  column-gap: ${SPACING.md}px;
  margin-top: -${SPACING.sm}px;
`;

const Chart = styled(Row)`
  gap: ${SIZES.border}px;
  height: ${CHART_HEIGHT}px;
`;

const Bar = styled.View<{ $height: number; $isFitting: boolean }>`
  flex: 1;
  height: ${({ $height }) => Math.max($height, SIZES.border)}px;
  border-radius: ${RADII.tag / 2}px;
  background-color: ${({ theme, $isFitting }) => theme.colors[$isFitting ? 'highlight' : 'outline']};
`;
