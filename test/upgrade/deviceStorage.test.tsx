import { createListenSettingsStore } from '../../stores/player/listenSettingsStore';
import { createScopeStore } from '../../stores/scope/scopeStore';
import { createTestServices } from '../phone/createTestServices';
import { loadDeviceStorage } from './releaseFixtures';

function launchOffline(name: 'signedInDevice' | 'guestDevice') {
  const services = createTestServices();
  services.networkMonitor.setOnline(false);
  const { keyValueStore } = loadDeviceStorage(name);
  return createScopeStore({ ...services, keyValueStore }).getState().stores;
}

/** Returns the JSON under each key that contains `keyPart`, without the app's schemas. */
function listStoredValues(keyPart: string) {
  return [...loadDeviceStorage('signedInDevice').keyValueStore.values]
    .filter(([key]) => key.includes(keyPart))
    .map(([, text]) => JSON.parse(text).value);
}

function listLatestVersions(keyPart: string) {
  return listStoredValues(keyPart).flatMap(
    ({ queued, sent, snapshot }) => (queued ?? sent ?? snapshot).value ?? [],
  );
}

describe('a signed-in device', () => {
  const getState = name => launchOffline('signedInDevice')[name].getState();

  it('stays signed in', () => {
    expect(getState('session')).toMatchObject({
      user: { email: 'runner@example.com' },
      isExpired: false,
    });
  });

  it('opens every field of every playlist', () => {
    expect(Object.values(getState('shelf').playlists)).toMatchObject(
      listLatestVersions('/playlists/'),
    );
  });

  it('keeps its pending edits', () => {
    expect(getState('sync').pendingCount).toBe(5);
  });

  it('opens the draft', () => {
    expect([getState('draft').playlist]).toMatchObject(
      listStoredValues('draft'),
    );
  });

  it('opens the profile with its pending edit', () => {
    expect(getState('profile').value).toMatchObject({
      units: 'imperial',
      heightCm: 182,
    });
  });

  it('opens the run and the interval workout', () => {
    expect([getState('runSettings').value]).toMatchObject(
      listLatestVersions('/runSettings/'),
    );
  });

  it('opens the ride', () => {
    expect(getState('rides').items).toMatchObject(listLatestVersions('/ride/'));
  });

  it('opens the swing measure', () => {
    expect(getState('swingMeasures').items).toMatchObject(
      listLatestVersions('/swingMeasure/'),
    );
  });

  it.each(['build', 'golf'])('opens the %s settings', name => {
    expect([getState(name).settings]).toMatchObject(listStoredValues(name));
  });

  it('opens the appearance', () => {
    expect(getState('appearance').appearance).toBe('light');
  });

  it('opens the Listen settings', () => {
    const { keyValueStore } = loadDeviceStorage('signedInDevice');

    expect([createListenSettingsStore(keyValueStore).getState()]).toMatchObject(
      listStoredValues('listenSettings'),
    );
  });

  it('keeps its export jobs', () => {
    expect(getState('streamingExport').records).toMatchObject([
      { service: 'youtubeMusic' },
      { service: 'spotify' },
    ]);
  });
});

describe("a guest's device", () => {
  it('opens the run', () => {
    const { runSettings } = launchOffline('guestDevice');

    expect(runSettings.getState().value).toMatchObject({
      distanceM: 5000,
      goalTimeS: 1500,
    });
  });

  it('opens the swing measure', () => {
    const { swingMeasures } = launchOffline('guestDevice');

    expect(swingMeasures.getState().items).toMatchObject([
      { kind: 'putt', method: 'manual' },
    ]);
  });
});
