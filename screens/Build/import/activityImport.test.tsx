import { fireEvent, screen } from '@testing-library/react-native';
import {
  createFitRun,
  createGpxRunWithoutCadence,
  createHillyRide,
  createRideWithoutElevation,
  createRouteWithoutTime,
  createSampleFile,
  createTcxRideWithOneClimb,
  createZipWithSeveralActivities,
} from '../../../dev/activities/sampleActivities';
import {
  getTotalDurationS,
  getTrackRows,
  getTracks,
} from '../../../test/phone/playlistSteps';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/phone/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
});

async function importFile(file) {
  services.filePicker.pickFiles.mockResolvedValueOnce([
    { ...file, dispose: async () => {} },
  ]);
  await pressButton(/^Import r/);
  await advanceTime(1000);
}

async function increaseStepper(label, stepCount) {
  for (let step = 0; step < stepCount; step += 1) {
    await pressButton(`Increase ${label}`);
  }
}

describe('Run mode', () => {
  beforeEach(() => pressByRole('radio', 'Run'));

  it('acceptance 4: a .gpx without cadence fills in distance and time, with a notice', async () => {
    await importFile(createGpxRunWithoutCadence());

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('0:27:30');
    expect(screen.getByText('No cadence in file')).toBeOnTheScreen();
  });

  it('restores the form on Undo', async () => {
    await importFile(createFitRun());

    await pressButton('Undo');

    expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('0:50:00');
    expect(screen.getByText('170 · estimated')).toBeOnTheScreen();
  });

  it('shows a measured cadence with its source', async () => {
    await importFile(createFitRun());

    expect(screen.getByText('166 · from your .fit file')).toBeOnTheScreen();
  });

  it('offers to open a ride in Ride mode', async () => {
    await importFile(createTcxRideWithOneClimb());

    await pressButton('Open in Ride');

    expect(screen.getByRole('img', { name: /1 climb/ })).toBeOnTheScreen();
  });

  it('refuses a file over 50 MB', async () => {
    await importFile({ ...createFitRun(), sizeBytes: 60e6 });

    expect(screen.getByRole('alert')).toHaveTextContent(/50 MB/);
  });

  it('leaves the form unchanged after an unknown file type', async () => {
    await importFile(createSampleFile('notes.gpx', 'Easy run, 5 km'));

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('10');
  });

  it('leaves the form unchanged after Cancel', async () => {
    const file = createGpxRunWithoutCadence();
    await importFile({
      ...file,
      readBytes: (offset, length) =>
        new Promise(resolve =>
          setTimeout(() => resolve(file.readBytes(offset, length)), 800),
        ),
    });

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('10');
  });
});

describe('Ride mode', () => {
  beforeEach(() => pressByRole('radio', 'Ride'));

  it("acceptance 6: a climb is shown at 75, and 80 updates only that segment's tracks", async () => {
    await importFile(createTcxRideWithOneClimb());
    expect(
      screen.getByRole('img', { name: /1 climb at 75 BPM/ }),
    ).toBeOnTheScreen();
    await pressButton('Generate');
    const otherTracks = (await getTracks()).filter(({ bpm }) => bpm > 85);

    await pressButton(/^Climb, .* 75 BPM/);
    await increaseStepper('Section BPM', 5);
    await pressButton('Pick songs at 80 BPM');

    const tracks = await getTracks();
    expect(tracks.filter(({ bpm }) => Math.abs(bpm - 80) > 2)).toEqual(
      otherTracks,
    );
    expect(tracks.length).toBeGreaterThan(otherTracks.length);
  });

  it('refills a segment after a track is removed', async () => {
    await importFile(createTcxRideWithOneClimb());
    await pressButton('Generate');
    const durationS = await getTotalDurationS();

    fireEvent((await getTrackRows())[0], 'swipeableOpen');

    expect(await getTotalDurationS()).toBe(durationS);
  });

  it('sets the tempo of every segment of a type', async () => {
    await importFile(createHillyRide());

    await increaseStepper('Climb BPM', 1);

    expect(
      screen.getByRole('img', { name: /2 climbs at 76 BPM/ }),
    ).toBeOnTheScreen();
  });

  it('sets the tempo of one segment', async () => {
    await importFile(createHillyRide());
    await pressButton('Edit one section');
    await pressButton('Next section');

    await pressButton('75 BPM');
    await increaseStepper('Section BPM', 1);
    await pressButton('Use 76 BPM');

    expect(screen.getByText('2 sections · mixed')).toBeOnTheScreen();
  });

  it('asks for an average speed when a route has no time', async () => {
    await importFile(createRouteWithoutTime());

    await pressButton('Use this speed');

    expect(screen.getByRole('img', { name: /2 climbs/ })).toBeOnTheScreen();
  });

  it('asks which activity of a zip to use', async () => {
    await importFile(createZipWithSeveralActivities());

    await pressButton('Sunday hills');

    expect(
      screen.getByRole('heading', { name: 'Sunday hills' }),
    ).toBeOnTheScreen();
  });

  it('explains a ride without elevation', async () => {
    await importFile(createRideWithoutElevation());

    expect(screen.getByRole('alert')).toHaveTextContent(/No elevation in file/);
  });

  it('reuses a recent ride', async () => {
    await importFile(createHillyRide());
    await pressButton('Replace ride');
    await importFile(createTcxRideWithOneClimb());

    await pressButton('Replace ride');
    await pressByRole('radio', 'Sunday hills');

    expect(
      screen.getByRole('heading', { name: 'Sunday hills' }),
    ).toBeOnTheScreen();
  });

  it('selects a deleted ride again after Undo', async () => {
    await importFile(createHillyRide());
    await pressButton('Replace ride');
    await importFile(createTcxRideWithOneClimb());
    await pressButton('Replace ride');
    await pressByRole('radio', 'Sunday hills');
    await pressButton('Replace ride');
    await pressButton('Delete Sunday hills');

    await pressButton('Undo');

    expect(
      screen.getByRole('heading', { name: 'Sunday hills' }),
    ).toBeOnTheScreen();
  });

  it("undoes a terrain tempo that replaced a section's own", async () => {
    await importFile(createTcxRideWithOneClimb());
    await pressButton('Edit one section');
    await pressButton('90 BPM');
    await increaseStepper('Section BPM', 5);
    await pressButton('Use 95 BPM');
    await increaseStepper('Cruise BPM', 2);

    await pressButton('Undo');

    expect(screen.getByText('95 BPM')).toBeOnTheScreen();
    expect(screen.getByText('2 sections · mixed')).toBeOnTheScreen();
  });

  it('stores a file that is imported twice once', async () => {
    await importFile(createHillyRide());
    await pressButton('Replace ride');
    await importFile(createHillyRide());

    await pressButton('Replace ride');

    expect(screen.getAllByRole('radio', { name: 'Sunday hills' })).toHaveLength(
      1,
    );
  });
});
