import { MAX_LIBRARY_IMPORT_COUNT } from '../../model/library';
import { createSong } from '../../test/factories/song';
import { createDevice } from '../../test/sync/createDevice';
import { saveLibraryImport } from './saveLibraryImport';

function createResult() {
  return {
    content: { songs: [createSong()], artists: [] },
    songCount: 1,
    artistCount: 1,
    skippedCount: 0,
  };
}

it('keeps one import when the same songs are imported twice', () => {
  const { libraryImports } = createDevice();
  const result = createResult();

  saveLibraryImport(libraryImports, 'first.csv', result);
  saveLibraryImport(libraryImports, 'second.csv', result);

  expect(libraryImports.getState().items).toMatchObject([
    { name: 'second.csv' },
  ]);
});

it('replaces the import with replacedId', () => {
  const { libraryImports } = createDevice();
  saveLibraryImport(libraryImports, 'old.csv', createResult());
  const [{ id }] = libraryImports.getState().items;

  saveLibraryImport(libraryImports, 'new.csv', createResult(), id);

  expect(libraryImports.getState().items).toMatchObject([{ name: 'new.csv' }]);
});

it('throws past MAX_LIBRARY_IMPORT_COUNT imports', () => {
  const { libraryImports } = createDevice();
  const saveImport = () =>
    saveLibraryImport(libraryImports, 'list.csv', createResult());
  for (let index = 0; index < MAX_LIBRARY_IMPORT_COUNT; index += 1) {
    saveImport();
  }

  expect(saveImport).toThrow('Remove one to make room');
});
