import { TrueSheet, TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import Toast from 'react-native-toast-message';
import {
  enterText,
  pressButton,
  pressByRole,
  renderAppAtPath,
} from '../test/phone/renderApp';
import { LARGE_TEXT_MAX_SCALE } from '../theme/text';

function getNativeSheet() {
  return screen.UNSAFE_getByType(TrueSheet);
}

beforeEach(() => renderAppAtPath('profile'));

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
    act(() => Toast.show({ text1: 'Exported' }));

    const overlay = within(screen.UNSAFE_getByType(TrueSheetOverlay));
    expect(overlay.getByText('Exported')).toBeOnTheScreen();
  });
});

describe('a menu that is being dismissed', () => {
  let endDismissal: () => void;

  beforeEach(async () => {
    await pressButton(/Units/);
    getNativeSheet().instance.dismiss.mockReturnValue(
      new Promise<void>(resolve => {
        endDismissal = resolve;
      }),
    );
    await pressByRole('radio', /Imperial/);
  });

  it('has not run the chosen action', () => {
    expect(screen.getByRole('radio', { name: /Metric/ })).toBeChecked();
  });

  it('runs only the first chosen action after the dismissal', async () => {
    await pressByRole('radio', /Metric/);

    await act(async () => endDismissal());

    expect(screen.getByRole('button', { name: /Units/ })).toHaveTextContent(
      /Imperial/,
    );
  });
});
