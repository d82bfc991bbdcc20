import { screen } from '@testing-library/react-native';
import { pressButton, renderAppAtPath } from '../../test/phone/renderApp';

describe('Licences', () => {
  it("opens FFmpeg's licence from Profile", async () => {
    await renderAppAtPath('profile');

    await pressButton('Licences');
    await pressButton(/^FFmpeg/);

    expect(
      screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version 2\.1/),
    ).toBeOnTheScreen();
  });
});
