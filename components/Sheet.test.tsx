import { TrueSheet, TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import {
  act,
  fireEvent,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';
import { KeyboardAvoidingView, Linking, TextInput } from 'react-native';
import {
  enterText,
  pressButton,
  pressByRole,
  renderAppAtPath,
} from '../test/phone/renderApp';
import { LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { useToasts } from './useToasts';

function getNativeSheet() {
  return screen.UNSAFE_getByType(TrueSheet);
}

function isKeyboardAvoidanceEnabled() {
  return screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).props.enabled;
}

async function openLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url: `app.instep://${path}` }));
}

/** Returns the function that ends the open sheet's next dismissal. */
function deferDismissal() {
  let resolveDismissal;
  getNativeSheet().instance.dismiss.mockReturnValue(
    new Promise(resolve => {
      resolveDismissal = resolve;
    }),
  );
  return () => act(async () => resolveDismissal());
}

let toasts;

beforeEach(async () => {
  toasts = renderHook(useToasts).result.current;
  await renderAppAtPath('profile');
});

describe('a sheet with a field', () => {
  beforeEach(async () => {
    jest.mocked(TextInput.prototype.focus).mockClear();
    await pressButton('Height');
  });

  it('focuses the field only after the presentation', () => {
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();

    fireEvent(getNativeSheet(), 'didPresent');

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  it('closes after the user drags it away', () => {
    fireEvent(getNativeSheet(), 'didDismiss');

    expect(screen.queryByLabelText('Centimetres')).toBeNull();
  });

  it('dismisses the native sheet when a save unmounts it', async () => {
    const { dismiss } = getNativeSheet().instance;
    await enterText('Centimetres', '180');

    await pressButton(/^Save/);

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  it('keeps unsaved input after a drag or Android back', async () => {
    await enterText('Centimetres', '180');

    fireEvent(getNativeSheet(), 'dismissAttempt');
    await pressButton('Keep editing');

    expect(getNativeSheet().props.dismissible).toBe(false);
    expect(screen.getByLabelText('Centimetres')).toHaveDisplayValue('180');
  });

  it('closes after Discard', async () => {
    await enterText('Centimetres', '180');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Centimetres')).toBeNull();
  });

  it('limits the font scale of its title', () => {
    expect(screen.getByRole('heading', { name: /height/i })).toHaveProp(
      'maxFontSizeMultiplier',
      LARGE_TEXT_MAX_SCALE,
    );
  });

  it('does not cover a toast', () => {
    act(() => toasts.showToast('Exported'));

    const overlay = within(screen.UNSAFE_getByType(TrueSheetOverlay));
    expect(overlay.getByText('Exported')).toBeOnTheScreen();
  });

  it('disables the keyboard avoidance of the screen behind it', () => {
    expect(isKeyboardAvoidanceEnabled()).toBe(false);
  });

  it('does not disable it on a screen that a link opens', async () => {
    await openLink('sign-in');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(isKeyboardAvoidanceEnabled()).toBe(true);
  });
});

describe('a sheet that opens after a toast', () => {
  it('does not move the toast over its header', async () => {
    act(() => toasts.showToast('Exported'));

    await pressButton('Height');

    expect(screen.UNSAFE_queryByType(TrueSheetOverlay)).toBeNull();
  });
});

describe('a sheet that opens while another is being dismissed', () => {
  it('stays open when that dismissal ends', async () => {
    await pressByRole('tab', 'Build');
    await pressByRole('radio', 'Golf');
    await pressButton('Measure');
    const endDismissal = deferDismissal();
    await pressButton('Close');
    await pressButton('Enter times');

    await endDismissal();

    expect(
      screen.getByRole('button', { name: 'See result' }),
    ).toBeOnTheScreen();
  });
});

describe('a menu that is being dismissed', () => {
  let endDismissal;

  beforeEach(async () => {
    await pressButton(/Units/);
    endDismissal = deferDismissal();
    await pressByRole('radio', /Imperial/);
  });

  it('has not run the chosen action', () => {
    expect(screen.getByRole('radio', { name: /Metric/ })).toBeChecked();
  });

  it('runs the action when didDismiss precedes the promise', async () => {
    fireEvent(getNativeSheet(), 'didDismiss');

    await endDismissal();

    expect(screen.getByRole('button', { name: /Units/ })).toHaveTextContent(
      /Imperial/,
    );
  });

  it('runs only the first chosen action after the dismissal', async () => {
    await pressByRole('radio', /Metric/);

    await endDismissal();

    expect(screen.getByRole('button', { name: /Units/ })).toHaveTextContent(
      /Imperial/,
    );
  });
});
