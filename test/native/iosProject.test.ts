import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import appJson from '../../app.json';
import { APP_SCHEME } from '../../model/browserFlow';
import packageJson from '../../package.json';
import { FONTS } from '../../theme/themes';

const readText = name => readFileSync(`ios/${name}`, 'utf8');
const removeQuotes = text => text.replaceAll('"', '');

const infoPlist = plist.parse(readText('Instep/Info.plist'));
const project = xcode
  .project('ios/Instep.xcodeproj/project.pbxproj')
  .parseSync();
const { objects } = project.hash.project;
const appTargetId = project.findTargetKey('Instep');
const fontFileNames = Object.values(FONTS).map(font => `${font}.ttf`);

/** Returns the paths of the files in the group or file reference `id`. */
function listFilePaths(id, parentDirectory) {
  const node = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const nodePath = path.join(parentDirectory, removeQuotes(node.path ?? ''));
  return node.children
    ? node.children.flatMap(child => listFilePaths(child.value, nodePath))
    : [nodePath];
}

function listFileNames(buildPhase) {
  return buildPhase.files.map(
    ({ value }) => objects.PBXBuildFile[value].fileRef_comment,
  );
}

describe('the Xcode project', () => {
  it('refers only to source files that exist', () => {
    const { mainGroup } = project.getFirstProject().firstProject;
    const sourcePaths = listFilePaths(mainGroup, 'ios').filter(
      filePath => !/Pods|\.app$/.test(filePath),
    );

    expect(sourcePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  it.each(['Instep', 'InstepWatch'])(
    'compiles every Swift file of %s',
    targetName => {
      const swiftFileNames = readdirSync(`ios/${targetName}`).filter(name =>
        name.endsWith('.swift'),
      );
      const sourcesPhase = project.pbxSourcesBuildPhaseObj(
        project.findTargetKey(targetName),
      );

      expect(listFileNames(sourcesPhase).sort()).toEqual(swiftFileNames.sort());
    },
  );

  it.each([
    ...fontFileNames,
    `${infoPlist.UILaunchStoryboardName}.storyboard`,
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', fileName => {
    expect(
      listFileNames(project.pbxResourcesBuildPhaseObj(appTargetId)),
    ).toContain(fileName);
  });

  it('gives the app and the watch app the version of package.json', () => {
    const versions = Object.values(objects.XCBuildConfiguration).flatMap(
      ({ buildSettings }) => buildSettings?.MARKETING_VERSION ?? [],
    );

    expect(new Set(versions)).toEqual(new Set([packageJson.version]));
  });

  it('starts the component that the entry points register', () => {
    expect(readText('Instep/SceneDelegate.swift')).toContain(
      `withModuleName: "${appJson.name}"`,
    );
  });
});

describe('Info.plist', () => {
  it("registers the theme's fonts and the icon font", () => {
    expect(new Set(infoPlist.UIAppFonts)).toEqual(
      new Set([...fontFileNames, 'MaterialDesignIcons.ttf']),
    );
  });

  it('registers the redirect scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      APP_SCHEME,
    ]);
  });

  it('allows only audio in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });
});

describe('a permission that permissionService requests', () => {
  const source = readFileSync('native/permissionService.ts', 'utf8');
  const permissions = Array.from(
    source.matchAll(/PERMISSIONS\.IOS\.(\w)(\w+)/g),
    ([, initial, rest]) => initial + rest.toLowerCase(),
  );

  it.each(permissions)('has a usage description: %s', permission => {
    expect(infoPlist[`NS${permission}UsageDescription`]).toMatch(/^Instep /);
  });

  it.each(permissions)('has a handler in the Podfile: %s', permission => {
    const [setupCall] = readText('Podfile').match(/^setup_permissions.*/m);

    expect(setupCall).toContain(`'${permission}'`);
  });
});

describe('the privacy manifest', () => {
  it('declares no tracking', () => {
    const manifest = plist.parse(readText('Instep/PrivacyInfo.xcprivacy'));

    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(
      manifest.NSPrivacyCollectedDataTypes.filter(
        type => type.NSPrivacyCollectedDataTypeTracking,
      ),
    ).toEqual([]);
  });
});

describe('the document types', () => {
  it.each(['fit', 'gpx', 'tcx', 'zwo', 'mrc', 'erg'])(
    'include .%s',
    extension => {
      const declaration = infoPlist.UTImportedTypeDeclarations.find(type =>
        type.UTTypeTagSpecification['public.filename-extension'].includes(
          extension,
        ),
      );

      expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toContain(
        declaration.UTTypeIdentifier,
      );
    },
  );
});
