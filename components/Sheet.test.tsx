import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressButton,
  renderAppAtPath,
} from '../test/phone/renderApp';

describe('a sheet with unsaved input', () => {
  beforeEach(async () => {
    await renderAppAtPath('profile');
    await pressButton('Height');
    await enterText('Centimetres', '180');
  });

  it('keeps the input after Android back', async () => {
    fireEvent(screen.getByLabelText('Centimetres'), 'requestClose');
    await pressButton('Keep editing');
    await advanceTime(1000);

    expect(screen.getByLabelText('Centimetres')).toHaveDisplayValue('180');
  });

  it('closes after Discard', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await advanceTime(1000);

    expect(screen.queryByLabelText('Centimetres')).toBeNull();
  });
});
