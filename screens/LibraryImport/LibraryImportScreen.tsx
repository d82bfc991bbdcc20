import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListCard, ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollPanel } from '../../components/ScrollPanel';
import { SectionHeader } from '../../components/SectionHeader';
import { StackHeader } from '../../components/StackHeader';
import { formatCount } from '../../domain/format/numbers';
import { MAX_LIBRARY_SONG_COUNT } from '../../model/library';
import { useLibraryImport } from '../../stores/taste/useLibraryImport';
import { Caption } from '../../theme/text';
import { ImportList } from './ImportList';
import { ImportResult } from './ImportResult';
import { LIBRARY_SOURCES, type LibrarySource } from './librarySources';
import { PasteSheet } from './PasteSheet';
import { SourceSheet } from './SourceSheet';

export function LibraryImportScreen(): ReactElement {
  const { step, progressPct, importFile, importText, resetImport } =
    useLibraryImport();
  const [openSource, setOpenSource] = useState<LibrarySource | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  // Kept here, so that a failed import does not lose it.
  const [pastedText, setPastedText] = useState('');

  async function importPastedText(): Promise<void> {
    setIsPasting(false);
    if (await importText(pastedText)) {
      setPastedText('');
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Bring your library" />}
    >
      {step.name === 'idle' && (
        <ScrollPanel
          footer={
            <>
              <ErrorNotice error={step.error} />
              <Button
                variant="primary"
                label="Choose a file"
                onPress={importFile}
              />
            </>
          }
        >
          <ImportList onRepeat={importFile} />
          <SectionHeader title="Where is your music?" />
          <ListCard>
            {LIBRARY_SOURCES.map(source => (
              <ListRow
                key={source.name}
                icon={source.icon}
                label={source.name}
                hasChevron
                onPress={() => setOpenSource(source)}
              />
            ))}
            <ListRow
              icon="content-copy"
              label="Paste a list"
              hasChevron
              onPress={() => setIsPasting(true)}
            />
          </ListCard>
          <Caption>
            The songs that Instep finds become likes, and their artists shape
            your playlists. Up to {formatCount(MAX_LIBRARY_SONG_COUNT, 'song')}{' '}
            at a time. Your file stays on this device: Instep looks up only
            titles and artists.
          </Caption>
        </ScrollPanel>
      )}
      {step.name === 'importing' && (
        <ScrollPanel footer={<Button label="Cancel" onPress={resetImport} />}>
          <EmptyState
            illustration="tray-arrow-down"
            title="Finding your songs"
            message={step.fileName}
          >
            <ProgressBar label="Import progress" fraction={progressPct / 100} />
          </EmptyState>
        </ScrollPanel>
      )}
      {step.name === 'done' && <ImportResult result={step.result} />}
      {openSource && (
        <SourceSheet
          source={openSource}
          onChooseFile={() => importFile()}
          onClose={() => setOpenSource(null)}
        />
      )}
      {isPasting && (
        <PasteSheet
          text={pastedText}
          onChange={setPastedText}
          onSubmit={importPastedText}
          onClose={() => setIsPasting(false)}
        />
      )}
      <DiscardChangesGuard
        hasChanges={step.name === 'importing' || pastedText.trim() !== ''}
      />
    </Screen>
  );
}
