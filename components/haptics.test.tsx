import { fireEvent, screen, within } from '@testing-library/react-native';
import CommunitySlider from '@react-native-community/slider';
import {
  pressButton,
  pressByRole,
  renderApp,
  renderAppAtPath,
  setOnline,
} from '../test/phone/renderApp';

/** Drags a slider to `stepCount` steps above its minimum. */
function dragSlider(name: string, stepCount: number) {
  const track = within(
    screen.getByRole('adjustable', { name }),
  ).UNSAFE_getByType(CommunitySlider);
  const { minimumValue, step } = track.props;
  fireEvent(track, 'valueChange', minimumValue + stepCount * step);
}

it('plays the selection haptic for a step of a stepper', async () => {
  const { playHaptic } = await renderApp();

  await pressButton('Increase BPM');

  expect(playHaptic.mock.calls).toEqual([['selection']]);
});

it('plays the selection haptic only for the press that checks a radio button', async () => {
  const { playHaptic } = await renderApp();

  await pressByRole('radio', 'Bell');
  await pressByRole('radio', 'Bell');

  expect(playHaptic.mock.calls).toEqual([['selection']]);
});

it('plays the selection haptic for a step of a slider with few steps', async () => {
  const { playHaptic } = await renderApp();

  dragSlider('Length', 1);

  expect(playHaptic.mock.calls).toEqual([['selection']]);
});

it('plays the impact haptic for a tap on the tempo pad', async () => {
  const { playHaptic } = await renderAppAtPath('bpm');

  fireEvent.press(screen.getByRole('button', { name: 'Tap the beat' }), {
    timeStamp: 0,
  });

  expect(playHaptic.mock.calls).toEqual([['impact']]);
});

it('plays the success haptic after a generation', async () => {
  const { playHaptic } = await renderApp();

  await pressButton('Generate');
  await screen.findByRole('button', { name: 'Save' });

  expect(playHaptic.mock.calls).toEqual([['success']]);
});

it('plays no haptic after a failed generation', async () => {
  const services = await renderApp();
  await setOnline(services, false);

  await pressButton('Generate');
  await screen.findByText('Needs connection');

  expect(services.playHaptic).not.toHaveBeenCalled();
});
