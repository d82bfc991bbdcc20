import { listConflicts } from '../../domain/shelf/conflicts';
import { createDevicePair } from '../../test/sync/createDevice';
import { keepOnlyCopy } from './conflictResolution';

async function createConflict() {
  const { phone, tablet, id } = await createDevicePair();
  tablet.renamePlaylist(id, 'Copy');
  await tablet.syncNow();
  phone.renamePlaylist(id, 'Latest');
  await phone.syncNow();
  const shelf = phone.shelf.getState();
  return { phone, shelf, conflict: listConflicts(shelf.playlists)[0] };
}

describe('keepOnlyCopy', () => {
  it('restores both versions on Undo', async () => {
    const { phone, shelf, conflict } = await createConflict();
    const undoChoice = keepOnlyCopy(shelf, conflict);

    undoChoice();

    expect(phone.listTitles()).toEqual(['Copy', 'Latest']);
  });

  it.each([
    ['deletePlaylist', null],
    ['updatePlaylist', false],
  ])('keeps both versions when %s fails', async (actionName, result) => {
    const { phone, shelf, conflict } = await createConflict();

    keepOnlyCopy({ ...shelf, [actionName]: () => result }, conflict);

    expect(phone.listTitles()).toEqual(['Copy', 'Latest']);
  });
});
