import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ElevationChart } from '../../components/ElevationChart';
import { getPlaylistBars } from '../../components/tempoBars';
import { TempoChart } from '../../components/TempoChart';
import { Touchable } from '../../components/Touchable';
import { formatClock } from '../../domain/format/time';
import type { Section } from '../../domain/playback/listSections';
import { describeNextSection } from '../../domain/playback/sectionText';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Body } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { SectionListSheet } from './SectionListSheet';
import { useSectionElapsedS } from './useSectionElapsedS';

interface WorkoutOverviewProps {
  playlist: PublicPlaylist;
  section: Section;
}

/** The section's note, the position in the whole workout, and what comes next. */
export function WorkoutOverview({
  playlist,
  section,
}: WorkoutOverviewProps): ReactElement {
  const sections = useStore(useStores().player.listen, state => state.sections);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hasLargeText } = useLayoutSize();
  const cueNote = section.segment?.cueNote ?? '';
  return (
    <Column $gap="sm">
      {cueNote !== '' && (
        <Body $weight="medium" $align="center" numberOfLines={3}>
          {cueNote}
        </Body>
      )}
      <Touchable aria-label="All sections" onPress={() => setIsSheetOpen(true)}>
        <WorkoutChart playlist={playlist} section={section} />
      </Touchable>
      {section.segment && (
        <Row $gap="sm" $wrap $justify="space-between">
          <Body $color="textSecondary" $grow={!hasLargeText}>
            {describeNextSection(sections[sections.indexOf(section) + 1])}
          </Body>
          <RemainingTime
            section={section}
            endS={sections[sections.length - 1].startS}
          />
        </Row>
      )}
      {isSheetOpen && (
        <SectionListSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

function WorkoutChart({
  playlist,
  section,
}: WorkoutOverviewProps): ReactElement {
  const timeS = useWorkoutTimeS(section);
  const bars = useMemo(() => getPlaylistBars(playlist), [playlist]);
  const { segments, elevation } = playlist;
  return segments && elevation ? (
    <ElevationChart
      segments={segments}
      elevation={elevation}
      markerS={section.segment && timeS}
    />
  ) : (
    <TempoChart
      bars={bars}
      height={SIZES.touchTarget}
      activeIndex={
        section.segment ? segments?.indexOf(section.segment) : undefined
      }
    />
  );
}

function RemainingTime({
  section,
  endS,
}: {
  section: Section;
  endS: number;
}): ReactElement {
  const timeS = useWorkoutTimeS(section);
  return (
    <Body $color="textSecondary">{`${formatClock(endS - timeS)} left`}</Body>
  );
}

/** Returns the planned time from the start of the workout. An open section can outlast its plan. */
function useWorkoutTimeS({ startS, durationS }: Section): number {
  return startS + Math.min(useSectionElapsedS(), durationS);
}
