import { XMLParser } from 'fast-xml-parser';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import appJson from '../../app.json';
import { APP_SCHEME } from '../../model/browserFlow';
import { createLinkingOptions } from '../../navigation/linking';
import packageJson from '../../package.json';
import { FONTS } from '../../theme/themes';

const SOURCE_DIRECTORY = 'android/app/src/main';
const REPEATED_ELEMENTS = [
  'uses-permission',
  'uses-feature',
  'intent-filter',
  'service',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => REPEATED_ELEMENTS.includes(name),
});

function readManifest(sourceDirectory) {
  const xml = readFileSync(`${sourceDirectory}/AndroidManifest.xml`, 'utf8');
  return parser.parse(xml, true).manifest;
}

function listPermissionNames({ 'uses-permission': permissions = [] }) {
  return permissions.map(({ name }) => name);
}

const manifest = readManifest(SOURCE_DIRECTORY);
const intentFilters = manifest.application.activity['intent-filter'];
const libraryDirectories = Object.keys(packageJson.dependencies)
  .map(name => `node_modules/${name}/android/src/main`)
  .filter(directory => existsSync(`${directory}/AndroidManifest.xml`));

describe('the manifest', () => {
  it('declares or removes each permission that a library merges in', () => {
    const libraryPermissions = libraryDirectories
      .map(readManifest)
      .flatMap(listPermissionNames);

    expect(listPermissionNames(manifest)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  it('requires no optional hardware', () => {
    expect(
      manifest['uses-feature'].filter(({ required }) => required !== 'false'),
    ).toEqual([]);
  });

  it.each(manifest.application.service)(
    'names a class of a library in the service $name',
    ({ name }) => {
      const classPath = `java/${name.replaceAll('.', '/')}`;
      const sourcePaths = libraryDirectories.flatMap(directory => [
        `${directory}/${classPath}.kt`,
        `${directory}/${classPath}.java`,
      ]);

      expect(sourcePaths.filter(existsSync)).toHaveLength(1);
    },
  );

  it('registers the redirect scheme', () => {
    expect(intentFilters.map(({ data }) => data?.scheme)).toContain(APP_SCHEME);
  });

  it('receives shared files that have a generic type', () => {
    expect(intentFilters).toContainEqual(
      expect.objectContaining({
        action: expect.arrayContaining([
          { name: 'android.intent.action.SEND' },
        ]),
        data: expect.arrayContaining([
          { mimeType: 'application/octet-stream' },
        ]),
      }),
    );
  });

  it('verifies the links of shared playlists', () => {
    const { data } = intentFilters.find(({ autoVerify }) => autoVerify);
    const { screens } = createLinkingOptions('https://instep.test').config;

    expect(`${data.pathPrefix}:shareId`).toBe(`/${screens.SharedPlaylist}`);
  });

  it('declares each permission that permissionService requests', () => {
    const source = readFileSync('native/permissionService.ts', 'utf8');
    const requestedPermissions = Array.from(
      source.matchAll(/PERMISSIONS\.ANDROID\.(\w+)/g),
      ([, name]) => `android.permission.${name}`,
    );

    expect(listPermissionNames(manifest)).toEqual(
      expect.arrayContaining(requestedPermissions),
    );
  });
});

describe('react-native-wear-connectivity', () => {
  const source = readFileSync(
    'node_modules/react-native-wear-connectivity/android/src/main/java/com/wearconnectivity/WearConnectivityMessageClient.java',
    'utf8',
  );

  it('starts no foreground service for a message', () => {
    expect(source).not.toContain('startForegroundService');
  });

  it('emits a message as the event that watchLink subscribes to', () => {
    expect(source).toContain('emitDeviceEvent("message"');
  });
});

describe('the app module', () => {
  it('starts the component that the entry points register', () => {
    const source = readFileSync(
      `${SOURCE_DIRECTORY}/java/app/instep/MainActivity.kt`,
      'utf8',
    );

    expect(source).toContain(
      `getMainComponentName(): String = "${appJson.name}"`,
    );
  });

  it.each(Object.values(FONTS))('has an asset for the font %s', font => {
    expect(readdirSync('assets/fonts')).toContain(`${font}.ttf`);
  });
});
