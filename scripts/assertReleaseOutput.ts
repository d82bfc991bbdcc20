import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const TOOL_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];

/** Throws if a bundle in `outputDirectory` contains development code, according to its source map. */
export async function assertReleaseOutput(
  outputDirectory: string,
): Promise<void> {
  const mapNames = (await readdir(outputDirectory)).filter(name =>
    name.endsWith('.js.map'),
  );
  if (mapNames.length === 0) {
    throw new Error(
      `outputDirectory ${outputDirectory} contains no source map`,
    );
  }

  for (const mapName of mapNames) {
    const bundlePath = path.join(
      outputDirectory,
      path.basename(mapName, '.map'),
    );
    const { sources }: { sources: string[] } = JSON.parse(
      await readFile(`${bundlePath}.map`, 'utf8'),
    );
    const toolSources = sources
      .map(source => path.relative('.', path.resolve(outputDirectory, source)))
      .filter(source => TOOL_DIRECTORIES.includes(source.split(path.sep)[0]));
    if (toolSources.length > 0) {
      throw new Error(
        `${bundlePath} contains development code: ${toolSources.join(', ')}`,
      );
    }
  }
  console.log(
    `${outputDirectory}: no development code in ${mapNames.length} bundles`,
  );
}
