import { act, fireEvent, screen } from '@testing-library/react-native';
import { encodeFit } from '../../../dev/activities/encodeFit';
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
import { simulateTrack } from '../../../dev/activities/simulateTrack';
import { encodeGpx } from '../../../dev/activities/xmlEncoders';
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

const RIDE_POINTS = simulateTrack([{ durationS: 600, speedMps: 5 }]);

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
    expect(screen.getByLabelText('170 steps /min')).toBeOnTheScreen();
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

  it('rejects a file over 50 MB', async () => {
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

    fireEvent((await getTrackRows())[0], 'remove');
    await screen.findByText(/to fill the section/);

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

  it('changes the speed of a recorded ride', async () => {
    await importFile(createSampleFile('flat.gpx', encodeGpx([RIDE_POINTS])));

    await pressButton(/^Your speed/);
    await increaseStepper('Average speed', 2);
    await pressButton('Use this speed');

    expect(screen.getByText(/^3 km · 9:00/)).toBeOnTheScreen();
  });

  it('asks before it discards a changed speed', async () => {
    await importFile(createSampleFile('flat.gpx', encodeGpx([RIDE_POINTS])));
    await pressButton(/^Your speed/);
    await increaseStepper('Average speed', 1);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('keeps the selected segment after a change of speed', async () => {
    await importFile(createHillyRide());
    await pressButton('Edit one section');
    await pressButton('Next section');

    await pressButton(/^Your speed/);
    await increaseStepper('Average speed', 12);
    await pressButton('Use this speed');

    expect(screen.getByText(/^Section 2 of/)).toBeOnTheScreen();
  });

  it('changes the finish time of a ride without distance', async () => {
    const fit = encodeFit([{ sport: 'cycling', points: [], totalTimeS: 1800 }]);
    await importFile(createSampleFile('trainer.fit', fit));

    await pressButton(/^Finish time/);
    await increaseStepper('Finish time', 2);
    await pressButton('Use this time');

    expect(screen.getByRole('button', { name: '32:00' })).toBeOnTheScreen();
  });

  it('names a ride by its distance when a device named its file', async () => {
    await importFile(
      createSampleFile(
        '18234567890_ACTIVITY.fit',
        encodeFit([{ sport: 'cycling', points: RIDE_POINTS }]),
      ),
    );

    expect(
      screen.getByRole('heading', { name: '3 km ride' }),
    ).toBeOnTheScreen();
  });

  it('lists a renamed ride with its date', async () => {
    await importFile(createHillyRide());

    await pressButton('Rename ride');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Club loop');
    await pressButton('Save name');
    await pressButton('Replace ride');

    expect(screen.getByRole('radio', { name: /Club loop/ })).toHaveTextContent(
      /May.*2026/,
    );
  });

  it('asks before it uses another sport', async () => {
    await importFile(
      createSampleFile(
        'lake.gpx',
        encodeGpx([RIDE_POINTS], { type: 'swimming' }),
      ),
    );

    expect(screen.getByText('This isn’t a run or a ride')).toBeOnTheScreen();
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

describe('a file from another app', () => {
  async function receiveFile(file) {
    const [listener] =
      services.filePicker.subscribeToReceivedFiles.mock.lastCall;
    await act(async () =>
      listener(Promise.resolve({ ...file, dispose: async () => {} })),
    );
    await advanceTime(1000);
  }

  it('opens Build in the mode of its sport', async () => {
    await pressByRole('tab', 'Profile');

    await receiveFile(createTcxRideWithOneClimb());

    expect(screen.getByRole('img', { name: /1 climb/ })).toBeOnTheScreen();
  });

  it('asks for the mode when it has no sport', async () => {
    await receiveFile(createSampleFile('track.gpx', encodeGpx([RIDE_POINTS])));

    await pressButton('Use it as a run');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('3');
  });

  it('opens a workout in the workout editor', async () => {
    await receiveFile(
      createSampleFile(
        'plan.zwo',
        '<workout_file><name>Sweet spot</name><workout><SteadyState Duration="600" Power="0.9"/></workout></workout_file>',
      ),
    );

    await pressButton('Open workout');
    await advanceTime(1000);

    expect(screen.getByText('Sweet spot')).toBeOnTheScreen();
  });
});
