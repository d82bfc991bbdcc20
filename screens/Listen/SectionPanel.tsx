import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import type { QueueItem } from '../../domain/playback/createQueue';
import type { Section } from '../../domain/playback/listSections';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { PanelLayout } from './PanelLayout';
import { PlaybackNotice } from './PlaybackNotice';
import { SectionTimer } from './SectionTimer';
import { SongCard } from './SongCard';
import { LiveCadenceRow } from './steps/LiveCadenceRow';
import { TransportControls } from './TransportControls';
import { WorkoutOverview } from './WorkoutOverview';

interface SectionPanelProps {
  playlist: PublicPlaylist;
  section: Section;
  item: QueueItem;
}

/** Listen for a ride or a workout, readable at arm's length. In one column, ListenScreen's footer has the transport controls. */
export function SectionPanel({
  playlist,
  section,
  item,
}: SectionPanelProps): ReactElement {
  const { hasLargeText, isWide } = useLayoutSize();
  return (
    <PanelLayout picture={<SectionTimer section={section} />}>
      {/* With large text, the overview would push the buttons off the screen. */}
      {hasLargeText && <SectionButtons section={section} />}
      <LiveCadenceRow playlist={playlist} />
      <WorkoutOverview playlist={playlist} section={section} />
      {!hasLargeText && <SectionButtons section={section} />}
      <PlaybackNotice playlist={playlist} />
      <SongCard playlist={playlist} item={item} />
      {isWide && <TransportControls />}
    </PanelLayout>
  );
}

function SectionButtons({ section }: { section: Section }): ReactElement {
  const { sections, isSectionHeld, setSectionHeld, skipToNextSection } =
    useStore(useStores().player.listen);
  if (!section.segment) {
    return (
      <Button
        icon="flag-checkered"
        label="Finish"
        onPress={skipToNextSection}
      />
    );
  }
  const isLast = sections[sections.indexOf(section) + 1].type === 'finish';
  return (
    <ButtonRow>
      {!section.segment.isOpenEnded && (
        <Button
          grow
          icon={isSectionHeld ? 'timer-play-outline' : 'timer-pause-outline'}
          label={isSectionHeld ? 'Carry on' : 'Stay here'}
          onPress={() => setSectionHeld(!isSectionHeld)}
        />
      )}
      <Button
        grow
        icon="debug-step-over"
        label={isLast ? 'End section' : 'Next section'}
        onPress={skipToNextSection}
      />
    </ButtonRow>
  );
}
