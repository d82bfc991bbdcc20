import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const TEXT_DIRECTORY = 'assets/licenses';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|unlicense|copying|notice)/i;

/** Dependencies of the libraries' build steps. No bundle contains them. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/config-plugins$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(hermes-compiler|metro-source-map|patch-package|prettier|sharp|yargs)$/,
];

/** Fonts, and the native libraries in react-native-audio-api. No package.json describes them. */
const EMBEDDED_COMPONENTS = [
  {
    name: 'FFmpeg',
    license: 'LGPL-2.1-or-later',
    files: ['FFmpeg.txt', 'LGPL-2.1.txt'],
  },
  { name: 'Barlow fonts', license: 'OFL-1.1', files: ['../fonts/OFL.txt'] },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    files: ['Apache-2.0.txt'],
  },
  {
    name: 'Ogg, Vorbis and opusfile',
    license: 'BSD-3-Clause',
    files: ['Xiph.txt'],
  },
  { name: 'Opus', license: 'BSD-3-Clause', files: ['Opus.txt'] },
  { name: 'PFFFT', license: 'FFTPACK', files: ['PFFFT.txt'] },
  { name: 'WebKit Web Audio', license: 'BSD-3-Clause', files: ['WebKit.txt'] },
  {
    name: 'concurrentqueue',
    license: 'BSD-2-Clause',
    files: ['concurrentqueue.txt'],
  },
  { name: 'cpp-base64', license: 'Zlib', files: ['cpp-base64.txt'] },
];

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface LicenseText {
  name: string;
  license: string;
  text: string;
}

/** Most licences differ only in their copyright line, so each distinct paragraph is stored once. */
interface LicenseTable {
  components: { name: string; license: string; paragraphIndices: number[] }[];
  paragraphs: string[];
}

/** Collects the licences of the embedded components and of the app's production dependencies. */
export function collectLicenses(): LicenseTable {
  const embeddedLicenses = EMBEDDED_COMPONENTS.map(
    ({ name, license, files }) => ({
      name,
      license,
      text: readTexts(TEXT_DIRECTORY, files),
    }),
  );
  const packageLicenses = listDependencyDirectories()
    .map(readPackageLicense)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const licenses = [...embeddedLicenses, ...removeDuplicates(packageLicenses)];
  const paragraphs = [
    ...new Set(licenses.flatMap(({ text }) => splitParagraphs(text))),
  ];
  return {
    components: licenses.map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndices: splitParagraphs(text).map(paragraph =>
        paragraphs.indexOf(paragraph),
      ),
    })),
    paragraphs,
  };
}

function listDependencyDirectories(): string[] {
  const directories = new Set(resolveDependencies('.'));
  // The iterator of a Set also visits the entries that the loop adds.
  for (const directory of directories) {
    for (const dependencyDirectory of resolveDependencies(directory)) {
      directories.add(dependencyDirectory);
    }
  }
  return [...directories];
}

/** `require.resolve` cannot be used, because many packages do not export their package.json. */
function resolveDependencies(directory: string): string[] {
  const { resolve } = createRequire(path.resolve(directory, 'package.json'));
  const searchDirectories = resolve.paths('any-package')!;
  return Object.keys(readManifest(directory).dependencies ?? {})
    .filter(name => !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name)))
    .map(name =>
      searchDirectories
        .map(parent => path.join(parent, name))
        .find(existsSync)!,
    );
}

function readPackageLicense(directory: string): LicenseText {
  const manifest = readManifest(directory);
  const fileNames = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort();
  return {
    name: manifest.name,
    license: manifest.license ?? 'See the licence',
    text:
      fileNames.length > 0
        ? readTexts(directory, fileNames)
        : createDeclaredLicenseText(manifest),
  };
}

/** For a package that is published without a licence file. */
function createDeclaredLicenseText({
  name,
  license,
  author,
}: PackageManifest): string {
  const authorName = typeof author === 'object' ? author.name : author;
  const statement = `Published by ${authorName || `the authors of ${name}`} under the ${license} licence.`;
  return license === 'MIT'
    ? `${statement}\n\n${readTexts(TEXT_DIRECTORY, ['MIT.txt'])}`
    : statement;
}

/** Two versions of a package usually have the same text. */
function removeDuplicates(licenses: LicenseText[]): LicenseText[] {
  return [
    ...new Map(
      licenses.map(entry => [entry.name + entry.text, entry]),
    ).values(),
  ];
}

function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readTexts(directory: string, fileNames: string[]): string {
  return fileNames
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
}
