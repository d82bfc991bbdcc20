import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../../model/errors';
import { createSong } from '../../../test/factories/song';
import { createPendingTransfers } from '../../../test/fakes/createPendingTransfers';
import { FakePickedFile } from '../../../test/fakes/FakePickedFile';
import {
  enterText,
  pressButton,
  pressByRole,
  renderAppAtPath,
  setOnline,
  signInDevice,
} from '../../../test/phone/renderApp';

const UPLOAD_LIST = {
  uploads: [
    {
      song: createSong({ title: 'Towpath', bpm: 86, isPrivate: true }),
      measuredBpm: 120.04,
    },
  ],
  usedBytes: 12 * 1024 ** 2,
  quotaBytes: 1024 ** 3,
  maxUploadCount: 200,
};

let services;

beforeEach(async () => {
  services = await signInDevice();
  services.api.uploads.listUploads = async () => UPLOAD_LIST;
  await renderAppAtPath('profile', services);
  await openUploads();
});

async function openUploads() {
  await pressButton(/My music/);
  await pressByRole('radio', 'Uploads');
}

async function openEditSheet() {
  await pressButton(/^Towpath,/);
  await pressButton('Edit song');
}

async function saveBpm(text) {
  await openEditSheet();
  await enterText('Beats per minute', text);
  await pressButton('Save');
}

async function deleteExpandedUpload() {
  await pressButton('Delete Towpath');
  await pressButton('Delete');
}

async function openBuildTab() {
  await pressButton('Back');
  await pressByRole('tab', 'Build');
}

it('shows the used quota', () => {
  expect(screen.getByLabelText('1 of 200 songs')).toBeOnTheScreen();
  expect(screen.getByLabelText('12 MB of 1 GB')).toBeOnTheScreen();
});

it('rejects a tempo above 300 BPM', async () => {
  await saveBpm('301');

  expect(
    screen.getByText('Enter a tempo from 30 to 300 BPM.'),
  ).toBeOnTheScreen();
});

it('keeps the typed tempo when saving fails', async () => {
  await setOnline(services, false);

  await saveBpm('171,5');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Beats per minute')).toHaveDisplayValue('171,5');
});

it('sends only the title when the tempo is unchanged', async () => {
  const correctUpload = jest.spyOn(services.api.uploads, 'correctUpload');
  await openEditSheet();

  await enterText('Title', 'Canal');
  await pressButton('Save');

  expect(correctUpload.mock.calls[0][1]).toEqual({ title: 'Canal' });
});

it('offers the measured tempo after an unrelated one was typed', async () => {
  await openEditSheet();

  await pressButton('Use the measured tempo');

  expect(screen.getByLabelText('Beats per minute')).toHaveDisplayValue('120');
});

it('reports a failed deletion', async () => {
  await setOnline(services, false);
  await pressButton(/^Towpath,/);

  await deleteExpandedUpload();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('reports an upload that was already deleted as deleted', async () => {
  jest
    .spyOn(services.api.uploads, 'deleteUpload')
    .mockRejectedValue(new ApiError('not_found', 'Not available'));
  await pressButton(/^Towpath,/);

  await deleteExpandedUpload();

  expect(await screen.findByText('Deleted “Towpath”')).toBeOnTheScreen();
});

it('builds from the catalogue again when the last upload is deleted', async () => {
  services.api.uploads.deleteUpload = async () => {};
  await pressButton('Build from these');
  await pressByRole('tab', 'Profile');
  await openUploads();
  await pressButton(/^Towpath,/);

  await deleteExpandedUpload();

  await openBuildTab();
  expect(screen.getByText('from the catalogue')).toBeOnTheScreen();
});

it('removes a deleted upload from the seeds', async () => {
  services.api.uploads.deleteUpload = async () => {};
  await pressButton(/^Towpath,/);
  await pressByRole('checkbox', 'Use as seed');

  await deleteExpandedUpload();

  await openBuildTab();
  expect(screen.queryByText(/seed song/)).toBeNull();
});

it('counts the uploads that account deletion removes', async () => {
  await pressButton('Back');

  await pressButton('Delete account');

  expect(screen.getByText('1 upload will be deleted')).toBeOnTheScreen();
});

it('sends a track without a steady beat again with a typed tempo', async () => {
  const { requests, sendFile } = createPendingTransfers();
  services.api.uploads.createUpload = sendFile;
  services.filePicker.pickFiles.mockResolvedValue([new FakePickedFile()]);
  await pressButton('Add songs');
  await act(async () =>
    requests[0].reject(new ApiError('no_steady_beat', 'No steady beat found')),
  );

  await pressButton('Enter BPM');
  await enterText('Beats per minute', '72');
  await pressButton('Save');

  expect(requests[1]).toMatchObject({ bpm: 72, file: { isDisposed: false } });
});
