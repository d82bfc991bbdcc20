import { listConflicts } from '../../domain/shelf/conflicts';
import { createDevicePair } from '../../test/sync/createDevice';
import { keepOnlyCopy } from './conflictResolution';

async function createConflict() {
  const { phone, tablet, id } = await createDevicePair();
  tablet.renamePlaylist(id, 'Copy');
  await tablet.syncNow();
  phone.renamePlaylist(id, 'Latest');
  await phone.syncNow();
  const { shelf } = phone;
  const [conflict] = listConflicts(shelf.getState().playlists);
  return { phone, tablet, shelf, conflict };
}

describe('keepOnlyCopy', () => {
  it('restores both versions on Undo', async () => {
    const { phone, shelf, conflict } = await createConflict();
    const undoChoice = keepOnlyCopy(shelf, conflict);

    undoChoice();

    expect(phone.listTitles()).toEqual(['Copy', 'Latest']);
  });

  it("keeps another device's later edit on Undo", async () => {
    const { phone, tablet, shelf, conflict } = await createConflict();
    const undoChoice = keepOnlyCopy(shelf, conflict);
    await phone.syncNow();
    await tablet.syncNow();
    tablet.renamePlaylist(conflict.latest.id, 'Edited');
    await tablet.syncNow();
    await phone.syncNow();

    undoChoice();

    expect(phone.listTitles()).toEqual(['Edited', 'Latest']);
  });

  it.each([
    ['deletePlaylist', null],
    ['updatePlaylist', false],
  ])('keeps both versions when %s fails', async (actionName, result) => {
    const { phone, shelf, conflict } = await createConflict();
    shelf.setState({ [actionName]: () => result });

    keepOnlyCopy(shelf, conflict);

    expect(phone.listTitles()).toEqual(['Copy', 'Latest']);
  });
});
