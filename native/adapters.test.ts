/** The small adapters share one file, because each Jest file loads React Native again. */
import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { writeFile } from 'react-native-fs';
import { trigger } from 'react-native-haptic-feedback';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { Images } from 'react-native-nitro-image';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';
import { foregroundMonitor } from './foregroundMonitor';
import { createKeychainTokenStore } from './keychainTokenStore';
import { loadThumbnail } from './loadThumbnail';
import { createMmkvStore } from './mmkvStore';
import { createNetworkMonitor } from './networkMonitor';
import { permissionService } from './permissionService';
import { playHaptic } from './playHaptic';
import { shareService } from './shareService';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  writeFile: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
    getGenericPassword: jest.fn(
      async ({ service }) => credentials.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentials.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => credentials.delete(service),
  };
});
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromEncodedImageDataAsync: jest.fn() },
}));
// Under Jest, react-native-mmkv uses its own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('loadThumbnail', () => {
  const DATA_URI = 'data:image/jpeg;base64,AQID';
  const decodeImage = jest.mocked(Images.loadFromEncodedImageDataAsync);

  function mockPixelFormat(pixelFormat) {
    const pixelData = { buffer: new ArrayBuffer(4), pixelFormat };
    const thumbnail = { toRawPixelDataAsync: async () => pixelData };
    decodeImage.mockResolvedValue({ resizeAsync: async () => thumbnail });
  }

  it('decodes exactly the bytes of a data URI', async () => {
    mockPixelFormat('RGBA');

    await loadThumbnail(DATA_URI);

    const [{ buffer }] = decodeImage.mock.lastCall;
    expect([...new Uint8Array(buffer)]).toEqual([1, 2, 3]);
  });

  it("reports the platform's channel order", async () => {
    mockPixelFormat('BGRA');

    expect((await loadThumbnail(DATA_URI)).channelOrder).toBe('BGRA');
  });

  it('rejects an unknown pixel format', async () => {
    mockPixelFormat('unknown');

    await expect(loadThumbnail(DATA_URI)).rejects.toThrow('pixelFormat');
  });
});

describe('createKeychainTokenStore', () => {
  const tokens = {
    userId: 'user',
    accessToken: 'access',
    refreshToken: 'refresh',
  };

  beforeEach(() => createKeychainTokenStore().saveTokens(tokens));

  it('loads the tokens of an earlier launch', async () => {
    expect(await createKeychainTokenStore().loadTokens()).toEqual(tokens);
  });

  it('keeps the tokens readable while the phone is locked', () => {
    const [, , options] = setGenericPassword.mock.lastCall;

    expect(options.accessible).toBe('afterFirstUnlock');
  });

  it('reads the keychain once', async () => {
    const store = createKeychainTokenStore();

    await store.loadTokens();
    await store.loadTokens();

    expect(getGenericPassword).toHaveBeenCalledTimes(1);
  });

  it('loads null after the tokens are cleared', async () => {
    const store = createKeychainTokenStore();
    await store.loadTokens();

    await store.clearTokens();

    expect(await store.loadTokens()).toBeNull();
  });
});

describe('createMmkvStore', () => {
  it('returns a stored string', () => {
    const store = createMmkvStore('stored');

    store.setString('key', 'value');

    expect(store.getString('key')).toBe('value');
  });

  it('does not list a removed key', () => {
    const store = createMmkvStore('removed');
    store.setString('first', 'value');
    store.setString('second', 'value');

    store.removeKey('first');

    expect(store.getAllKeys()).toEqual(['second']);
  });
});

describe('createNetworkMonitor', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
    const monitor = createNetworkMonitor();
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected });

    expect(monitor.isOnline()).toBe(expected);
  });

  it('disables the reachability requests', () => {
    createNetworkMonitor();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

describe('foregroundMonitor', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('maps the app state %s to isForeground %s', (state, expected) => {
    const listener = jest.fn();
    foregroundMonitor.subscribe(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState(state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe('permissionService', () => {
  it("requests the platform's microphone permission", async () => {
    await permissionService.requestPermission('microphone');

    expect(request).toHaveBeenCalledWith(
      Platform.select({
        ios: 'ios.permission.MICROPHONE',
        android: 'android.permission.RECORD_AUDIO',
      }),
    );
  });

  it('reports a blocked permission as denied', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await permissionService.requestPermission('camera')).toBe('denied');
  });

  it('grants motion without a prompt', async () => {
    expect(await permissionService.requestPermission('motion')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });
});

describe('playHaptic', () => {
  afterEach(() => jest.spyOn(Platform, 'Version', 'get').mockRestore());

  it("plays the system's selection haptic with no override of its settings", () => {
    playHaptic('selection');

    expect(trigger).toHaveBeenCalledWith(
      Platform.select({ ios: 'selection', android: 'clockTick' }),
    );
  });

  it.each([
    [29, 'longPress'],
    [30, 'confirm'],
  ])(
    'plays a system haptic for success at API level %i',
    (apiLevel, androidType) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

      playHaptic('success');

      expect(trigger).toHaveBeenCalledWith(
        Platform.select({ ios: 'notificationSuccess', android: androidType }),
      );
    },
  );
});

describe('shareService', () => {
  it('does not treat a closed share sheet as a failure', async () => {
    await shareService.shareLink({
      title: 'Run',
      url: 'https://instep.test/s/1',
    });

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ failOnCancel: false }),
    );
  });

  const file = { name: 'Long run.csv', mimeType: 'text/csv', text: 'Title' };

  it('writes a file to the caches directory', async () => {
    await shareService.saveFile(file);

    expect(writeFile).toHaveBeenCalledWith(
      '/caches/Long run.csv',
      'Title',
      'utf8',
    );
  });

  it('shares a file by its percent-encoded URL', async () => {
    await shareService.saveFile(file);

    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'file:///caches/Long%20run.csv' }),
    );
  });

  it('replaces URI delimiters in a file name', async () => {
    await shareService.saveFile({ ...file, name: 'Run #2 at 90%.csv' });

    expect(writeFile).toHaveBeenCalledWith(
      '/caches/Run _2 at 90_.csv',
      'Title',
      'utf8',
    );
  });
});
