import { DevSettings } from 'react-native';
import { z } from 'zod';
import type { AppServices } from '../../services/AppServices';
import { StoredValue } from '../../stores/StoredValue';
import { addFakeSensors } from '../addFakeSensors';

/** Adds a dev menu item that switches between the real and the fake sensors, and returns the selected ones. */
export function addSensorMenuItem(services: AppServices): AppServices {
  const storedChoice = new StoredValue(
    services.keyValueStore,
    'device/hasFakeSensors',
    z.boolean(),
  );
  const hasFakeSensors = storedChoice.readValue() ?? false;
  DevSettings.addMenuItem('Switch real or simulated sensors', () => {
    storedChoice.writeValue(!hasFakeSensors);
    DevSettings.reload();
  });
  return hasFakeSensors ? addFakeSensors(services) : services;
}
