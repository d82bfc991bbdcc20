import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import {
  pressButton,
  pressByRole,
  renderApp,
  renderAppAtPath,
  signInDevice,
} from '../test/phone/renderApp';

const CONTROL_ROLE_PATTERN = /^(button|link|tab|radio|checkbox|switch)$/;

/** Returns the role and label of each pressable element that lacks a role or a name. */
function listUnlabelledControls() {
  const labelledControls = screen.getAllByRole(CONTROL_ROLE_PATTERN, {
    name: /\w/,
  });
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.onClick)
    .filter(element => !isHiddenFromAccessibility(element))
    .filter(element => !labelledControls.includes(element))
    .map(({ props }) => ({
      role: props.role,
      label: props.accessibilityLabel,
    }));
}

describe('every control has a role and a name', () => {
  it.each(['Tempo', 'Run', 'Golf', 'Ride'])('in %s mode', async mode => {
    await renderApp();

    await pressByRole('radio', mode);

    expect(listUnlabelledControls()).toEqual([]);
  });

  it('on Playlist Detail', async () => {
    await renderApp();

    await pressButton('Generate');

    await screen.findByRole('button', { name: 'Listen' });
    expect(listUnlabelledControls()).toEqual([]);
  });

  it('on Listen', async () => {
    await renderApp();
    await pressButton('Generate');

    await pressButton('Listen');

    expect(listUnlabelledControls()).toEqual([]);
  });

  it.each([
    'shelf',
    'bpm',
    'profile',
    'tuning',
    'export-settings',
    'delete-account',
    'my-music',
    'my-music/uploads',
    'swing/history',
    'swing/measure/camera/full',
  ])('at /%s', async path => {
    await renderAppAtPath(path, await signInDevice());

    expect(listUnlabelledControls()).toEqual([]);
  });
});
