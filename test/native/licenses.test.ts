import { readFileSync } from 'node:fs';
import packageJson from '../../package.json';
import table from '../../screens/Licenses/licenses.json';
import { collectLicenses } from '../../scripts/collectLicenses';

const componentNames = table.components.map(({ name }) => name);

describe('licenses.json', () => {
  it('equals the output of `npm run licenses`', () => {
    expect(table).toEqual(collectLicenses());
  });

  it('lists each production dependency that is not a build tool', () => {
    expect(
      Object.keys(packageJson.dependencies).filter(
        name => !componentNames.includes(name),
      ),
    ).toEqual(['patch-package']);
  });

  it('lists a transitive dependency', () => {
    expect(componentNames).toContain('scheduler');
  });

  it('links to the source of the FFmpeg version that the app contains', () => {
    const header = readFileSync(
      'node_modules/react-native-audio-api/common/cpp/audioapi/external/include_ffmpeg/libavutil/ffversion.h',
      'utf8',
    );
    const [, version] = header.match(/FFMPEG_VERSION "(.+)"/);

    expect(table.paragraphs).toContain(
      `Source code: https://ffmpeg.org/releases/ffmpeg-${version}.tar.xz`,
    );
  });
});
