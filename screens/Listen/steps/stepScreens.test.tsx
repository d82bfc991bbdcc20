import { act, screen } from '@testing-library/react-native';
import { createRun, WALKING } from '../../../dev/steps/StepGenerator';
import { playlistSchema } from '../../../model/playlist';
import { StoredValue } from '../../../stores/StoredValue';
import { createPlayablePlaylist } from '../../../test/factories/playback';
import { createTestServices } from '../../../test/phone/createTestServices';
import {
  pressButton,
  pressByRole,
  renderAppAtPath,
} from '../../../test/phone/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
});

function emitMovement(movement, durationS) {
  return act(async () =>
    services.accelerometer.emitMovement(movement, durationS),
  );
}

describe('Measure my cadence', () => {
  async function startMeasurement() {
    await renderAppAtPath('', services);
    await pressByRole('radio', 'Run');
    await pressButton('Your stride');
    await pressButton('Measure my cadence');
    await pressButton('Start');
  }

  it("sets the run's cadence from a jog of 20 s", async () => {
    await startMeasurement();

    await emitMovement(createRun(176), 20.5);
    await pressButton('Use 176');

    expect(screen.getByText('176 · measured')).toBeOnTheScreen();
  });

  it('does not accept a walk', async () => {
    await startMeasurement();

    await emitMovement(WALKING, 30);

    expect(screen.getByText(/speed up to a jog/)).toBeOnTheScreen();
  });

  it('reports a missing sensor', async () => {
    await startMeasurement();

    await act(async () =>
      services.accelerometer.events.emit({ type: 'no_sensor' }),
    );

    expect(screen.getByText('No motion sensor')).toBeOnTheScreen();
  });

  it('offers manual entry without a sensor', async () => {
    await startMeasurement();
    await act(async () =>
      services.accelerometer.events.emit({ type: 'no_sensor' }),
    );

    await pressButton('Enter my cadence');
    await pressButton('Save');

    expect(screen.getByText('170 · set by you')).toBeOnTheScreen();
  });
});

describe('steps in Listen', () => {
  async function startListening() {
    const playlist = createPlayablePlaylist();
    new StoredValue(services.keyValueStore, 'draft', playlistSchema).writeValue(
      playlist,
    );
    await renderAppAtPath(`playlist/${playlist.id}`, services);
    await pressButton('Listen');
  }

  it('shows the distance from the target that the music holds', async () => {
    await startListening();

    await pressButton('Sound');
    await pressByRole('switch', 'Steps');
    await pressButton('Close');
    await emitMovement(createRun(165), 8);

    expect(screen.getByText('steps a minute · 5 over')).toBeOnTheScreen();
  });

  it("offers the live cadence over another app's music", async () => {
    await startListening();
    await pressButton('Sound');
    await pressByRole('radio', /^Coach/);
    await pressButton('Close');

    await pressByRole('checkbox', 'Steps');
    await emitMovement(createRun(160), 8);

    expect(screen.getByText('steps a minute · in step')).toBeOnTheScreen();
  });

  it('keeps the cadence of a finished run', async () => {
    await startListening();
    await pressByRole('radio', 'Follow my steps');
    await emitMovement(createRun(165), 70);

    await pressButton('Pause');
    await pressButton('Finish run');
    await pressButton('Keep 165');

    expect(screen.getByText('Your cadence is now 165')).toBeOnTheScreen();
  });
});
