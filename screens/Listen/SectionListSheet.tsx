import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { getSegmentStyle } from '../../components/segmentStyles';
import { formatSegmentLength } from '../../domain/playback/sectionText';
import { useStores } from '../../stores/StoresContext';
import { ListSheet } from './ListSheet';

export function SectionListSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { sections, section, skipToSection } = useStore(
    useStores().player.listen,
  );
  const currentIndex = sections.findIndex(other => other === section);
  return (
    <ListSheet
      title="Sections"
      items={sections}
      currentIndex={currentIndex}
      renderRow={({ segment, title }, index) =>
        segment && (
          <ListRow
            icon={getSegmentStyle(segment).icon}
            color={getSegmentStyle(segment).color}
            label={title}
            detail={`${formatSegmentLength(segment)} · ${segment.bpm} BPM`}
            isSelected={index === currentIndex}
            onPress={() => {
              skipToSection(index);
              onClose();
            }}
          />
        )
      }
      onClose={onClose}
    />
  );
}
