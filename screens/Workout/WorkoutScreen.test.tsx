import { screen } from '@testing-library/react-native';
import { createMemoryFile } from '../../model/readableFile';
import { ZWO_TEXT } from '../../test/factories/workoutFiles';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
} from '../../test/phone/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
});

async function importText(text) {
  services.filePicker.pickFiles.mockResolvedValueOnce([
    {
      ...createMemoryFile('plan.zwo', Buffer.from(text)),
      dispose: async () => {},
    },
  ]);
  await pressButton('Import');
  await advanceTime(1000);
}

async function increaseCadence() {
  await pressButton('Your stride');
  await pressButton('Cadence');
  await pressButton('Increase Cadence');
  await pressButton('Save');
}

it('generates a ride without a file', async () => {
  await pressByRole('radio', 'Ride');
  await pressButton('Plan a workout');

  await pressButton('Generate');

  expect(await screen.findByText(/songs · 45 min/)).toBeOnTheScreen();
});

it("edits the runner's cadence at its stored pace after the goal pace changes", async () => {
  await pressByRole('radio', 'Run');
  await increaseCadence();
  await enterText('Goal time', '40:00');
  await pressByRole('checkbox', 'Workout');

  await increaseCadence();

  expect(screen.getByText(/^At 5:00/)).toBeOnTheScreen();
});

describe('a run workout', () => {
  beforeEach(async () => {
    await pressByRole('radio', 'Run');
    await pressByRole('checkbox', 'Workout');
    await pressButton(/Sections/);
  });

  it('gets a playlist for its edited sections, plus five minutes', async () => {
    await pressButton(/^Warm-up/);
    await enterText('Time', '10');
    await pressButton('Done');
    await pressButton('Use this workout');

    await pressButton('Generate');

    expect(await screen.findByText(/songs · 53 min/)).toBeOnTheScreen();
  });

  it("raises a section's tempo with its pace", async () => {
    await pressButton(/^Fast/);
    await enterText('Pace', '4:15');
    await pressButton('Done');

    expect(
      screen.getByRole('button', { name: /^Fast.*179 BPM/ }),
    ).toBeOnTheScreen();
  });

  it('rejects an invalid pace', async () => {
    await pressButton(/^Fast/);
    await enterText('Pace', '4:99');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('asks before it discards an edit', async () => {
    await pressButton('Increase Repeats');
    await pressButton('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('opens Ride mode after a ride workout is imported', async () => {
    await importText(ZWO_TEXT);
    await pressButton('Use this workout');

    expect(screen.getByRole('radio', { name: 'Ride' })).toBeChecked();
  });

  it('names the cause when a file is not a workout', async () => {
    await importText('Dear coach');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a workout file/);
  });
});
