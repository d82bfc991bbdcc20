import { render, screen } from '@testing-library/react-native';
import { createNetworkError } from '../model/errors';
import { createScopeStore } from '../stores/scope/scopeStore';
import { createTestServices } from '../test/phone/createTestServices';
import { setOnline } from '../test/phone/renderApp';
import { AppProviders } from './AppProviders';
import { ErrorNotice } from './ErrorNotice';

function renderNetworkError({ isOnline, onRetry }) {
  const services = createTestServices();
  services.networkMonitor.setOnline(isOnline);
  render(
    <AppProviders services={services} scope={createScopeStore(services)}>
      <ErrorNotice error={createNetworkError()} onRetry={onRetry} />
    </AppProviders>,
  );
  return services;
}

it('hides "Needs connection" when the device reconnects', async () => {
  const services = renderNetworkError({ isOnline: false });
  await screen.findByText('Needs connection');

  await setOnline(services, true);

  expect(screen.queryByText('Needs connection')).toBeNull();
});

it('keeps its retry action when the device reconnects', async () => {
  const services = renderNetworkError({ isOnline: false, onRetry: jest.fn() });

  await setOnline(services, true);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('shows "Needs connection" when an online device cannot reach the server', () => {
  renderNetworkError({ isOnline: true });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
