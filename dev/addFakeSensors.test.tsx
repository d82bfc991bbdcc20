import { addFakeSensors } from './addFakeSensors';

it.each([
  ['camera', 'granted'],
  ['motion', 'granted'],
  ['microphone', 'denied'],
  ['music', 'denied'],
])(
  'reports the %s permission as %s when the system denies it',
  async (permission, expectedStatus) => {
    const { permissionService } = addFakeSensors({
      permissionService: { requestPermission: async () => 'denied' },
    });

    expect(await permissionService.requestPermission(permission)).toBe(
      expectedStatus,
    );
  },
);
