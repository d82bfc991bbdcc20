import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionSheet } from '../../components/ActionSheet';
import { ListCard, ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useToasts } from '../../components/useToasts';
import { formatCount } from '../../domain/format/numbers';
import type { LibraryImport } from '../../model/library';
import { useStores } from '../../stores/StoresContext';

/** The stored imports, each of which can be repeated or removed. */
export function ImportList({
  onRepeat,
}: {
  onRepeat(importId: string): void;
}): ReactElement | null {
  const { showUndoToast } = useToasts();
  const { items, deleteItem } = useStore(useStores().libraryImports);
  const [selectedImport, setSelectedImport] = useState<LibraryImport | null>(
    null,
  );

  function removeImport({ id, name }: LibraryImport): void {
    showUndoToast(`Removed “${name}”`, deleteItem(id));
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Imported" />
      <ListCard>
        {items.map(item => (
          <ListRow
            key={item.id}
            icon="file-music-outline"
            label={item.name}
            detail={describeImport(item)}
            hasChevron
            onPress={() => setSelectedImport(item)}
          />
        ))}
      </ListCard>
      {selectedImport && (
        <ActionSheet
          title={selectedImport.name}
          onClose={() => setSelectedImport(null)}
          actions={[
            {
              icon: 'autorenew',
              label: 'Import again',
              detail: 'Replace it with a newer file.',
              onPress: () => onRepeat(selectedImport.id),
            },
            {
              icon: 'trash-can-outline',
              color: 'error',
              label: 'Remove',
              detail: 'What you liked in Instep stays.',
              onPress: () => removeImport(selectedImport),
            },
          ]}
        />
      )}
    </>
  );
}

function describeImport(libraryImport: LibraryImport): string {
  return [
    formatCount(libraryImport.matchedSongCount, 'song'),
    formatCount(libraryImport.matchedArtistCount, 'artist'),
    new Date(libraryImport.createdAt).toLocaleDateString('en-GB', {
      day: 'numeric',
      month: 'short',
    }),
  ].join(' · ');
}
