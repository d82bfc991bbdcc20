import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { ServicesContext } from '../services/ServicesContext';
import { DARK_THEME } from '../theme/themes';
import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again on "Try again"', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ServicesContext value={{}}>
      <ThemeProvider theme={DARK_THEME}>
        <ErrorBoundary>
          <FailingScreen />
        </ErrorBoundary>
      </ThemeProvider>
    </ServicesContext>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
