import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createNetworkError } from '../../model/errors';
import {
  getTotalDurationS,
  getTrackTempos,
} from '../../test/phone/playlistSteps';
import {
  advanceTime,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../../test/phone/renderApp';

describe('Tempo mode', () => {
  it('generates tracks within 158–162 BPM for 160 ±2', async () => {
    await renderApp();

    await pressButton('Generate');

    expect(
      (await getTrackTempos()).filter(bpm => bpm < 158 || bpm > 162),
    ).toEqual([]);
  });

  it('puts the fastest track of a Bell in the middle third', async () => {
    await renderApp();
    await pressByRole('radio', 'Bell');

    await pressButton('Generate');

    const tempos = await getTrackTempos();
    const thirdLength = Math.floor(tempos.length / 3);
    expect(tempos.slice(thirdLength, -thirdLength)).toContain(
      Math.max(...tempos),
    );
  });

  it('starts a Fade at the higher tempo', async () => {
    await renderApp();

    await pressByRole('radio', 'Fade');

    expect(
      screen.getByRole('img', { name: /160 to 120 BPM/ }),
    ).toBeOnTheScreen();
  });

  it('repeats a held stepper button until 200 BPM', async () => {
    await renderApp();

    fireEvent(
      screen.getByRole('button', { name: 'Increase BPM' }),
      'longPress',
    );
    for (let repeatCount = 0; repeatCount < 42; repeatCount += 1) {
      await advanceTime(70);
    }

    expect(screen.getByText('200')).toBeOnTheScreen();
  });

  it('changes the length through a screen reader', async () => {
    await renderApp();

    fireEvent(
      screen.getByRole('adjustable', { name: 'Length' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );

    expect(
      screen.getByRole('adjustable', { name: 'Length' }),
    ).toHaveAccessibilityValue({ text: '35\u00A0min' });
  });

  it('remembers the settings after a restart', async () => {
    const services = await renderApp();
    await pressButton('Increase BPM');

    screen.unmount();
    await renderApp(services);

    expect(screen.getByText('161')).toBeOnTheScreen();
  });

  it('shows "Needs connection" while offline', async () => {
    await setOnline(await renderApp(), false);

    await pressButton('Generate');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  });

  it('offers the unsaved playlist after a restart', async () => {
    const services = await renderApp();
    await pressButton('Generate');

    screen.unmount();
    await renderApp(services);

    expect(
      screen.getByRole('button', { name: 'Not saved yet' }),
    ).toBeOnTheScreen();
  });
});

describe('the number', () => {
  /** The time from a beat to the peak of its pulse, in whole frames. */
  const PEAK_TIME_MS = 80;

  function getScale() {
    return getAnimatedStyle(screen.getByTestId('generation-pulse')).transform[0]
      .scale;
  }

  it('pulses while a generation is pending', async () => {
    const { api } = await renderApp();
    jest
      .spyOn(api.generation, 'generatePlaylist')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Generate');
    await advanceTime(PEAK_TIME_MS);

    expect(getScale()).toBeGreaterThan(1);
  });

  it('stops pulsing after a generation fails', async () => {
    const { api } = await renderApp();
    let rejectGeneration;
    jest.spyOn(api.generation, 'generatePlaylist').mockReturnValue(
      new Promise((_resolve, reject) => {
        rejectGeneration = reject;
      }),
    );
    await pressButton('Generate');
    await advanceTime(PEAK_TIME_MS);

    rejectGeneration(createNetworkError());
    await screen.findByText('Needs connection');
    await advanceTime(1000);

    expect(getScale()).toBe(1);
  });
});

it('names the music source beside the title', async () => {
  await renderApp();

  expect(screen.getByText('from the catalogue')).toBeOnTheScreen();
});

describe('Run mode', () => {
  beforeEach(async () => {
    await renderApp();
    await pressByRole('radio', 'Run');
    await enterText('Distance', '10');
    await enterText('Goal time', '50:00');
  });

  it('acceptance 2: 10 km in 50:00 gives 5:00/km, 170 spm, 170 BPM and 55 minutes of music', async () => {
    expect(screen.getByLabelText('5:00 pace /km')).toBeOnTheScreen();
    expect(screen.getByLabelText('170 steps /min')).toBeOnTheScreen();
    expect(screen.getByLabelText('170 BPM')).toBeOnTheScreen();

    await pressButton('Generate');

    expect(await getTotalDurationS()).toBeGreaterThanOrEqual(55 * 60);
  });

  it('acceptance 3: a height of 180 cm gives 166 spm', async () => {
    await pressButton('Your stride');
    await pressButton('Height');
    await enterText('Centimetres', '180');
    await pressButton('Save');

    expect(screen.getByLabelText('166 steps /min')).toBeOnTheScreen();
  });

  it('takes the height in feet and inches after a switch to miles', async () => {
    await pressButton('Switch to miles');
    await pressButton('Your stride');
    await pressButton('Height');
    await enterText('Feet', '5');
    await enterText('Inches', '11');
    await pressButton('Save');

    expect(screen.getByLabelText('166 steps /min')).toBeOnTheScreen();
  });

  it('converts the distance on a switch to miles', async () => {
    await pressButton('Switch to miles');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('6.21');
  });

  it('keeps the pace when a race is selected', async () => {
    await pressByRole('radio', '5K');

    expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('0:25:00');
  });

  it('keeps a typed time when a race is selected', async () => {
    await enterText('Goal time', '1:50:00');
    await pressByRole('radio', 'Half');

    expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('1:50:00');
  });

  it('ignores an erased distance when a race is selected', async () => {
    await enterText('Distance', '1');
    await enterText('Distance', '');
    await pressByRole('radio', '10K');

    expect(screen.getByLabelText('Goal time')).toHaveDisplayValue('0:50:00');
  });

  it('keeps a typed distance on a switch to miles', async () => {
    await enterText('Distance', '13.1');
    await pressButton('Switch to miles');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('13.1');
  });

  it('says that a slow pace no longer changes the estimate', async () => {
    await enterText('Goal time', '1:30:00');

    expect(await screen.findByText(/slower than 6:40/)).toBeOnTheScreen();
  });

  it('explains an invalid time beside the field', async () => {
    await enterText('Goal time', '50:99');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a time like 50:00 or 1:45:00.',
    );
  });

  it('disables Generate while the distance is invalid', async () => {
    await enterText('Distance', '');

    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  describe('with an edited cadence', () => {
    beforeEach(async () => {
      await pressButton('Your stride');
      await pressButton('Cadence');
      await pressButton('Increase Cadence');
      await pressButton('Save');
    });

    it('ignores the pace', async () => {
      await enterText('Goal time', '40:00');

      expect(screen.getByLabelText('171 BPM')).toBeOnTheScreen();
    });

    it('returns to the estimate when it is cleared', async () => {
      await pressButton('171 · set by you');
      await pressButton('Cadence');
      await pressButton('Use estimate');

      expect(screen.getByLabelText('170 BPM')).toBeOnTheScreen();
    });
  });
});

describe('on a tablet', () => {
  const phoneWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({ window: { ...phoneWindow, width: 1024, fontScale: 1 } }),
  );
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  function getSongCount() {
    return parseInt(screen.getByText(/^\d+ songs$/).children.join(''), 10);
  }

  it('recounts the fitting songs when the tempo changes', async () => {
    await renderApp();
    const steadySongCount = await waitFor(getSongCount);

    await pressByRole('radio', 'Bell');

    await waitFor(() =>
      expect(getSongCount()).toBeGreaterThan(steadySongCount),
    );
  });

  it('shows an applied setting beside the tempo', async () => {
    await renderApp();
    await pressButton(/Filters/);
    await pressByRole('switch', /Hide explicit songs/);

    await pressButton('Apply');

    expect(await screen.findByText('No explicit songs')).toBeOnTheScreen();
  });
});
