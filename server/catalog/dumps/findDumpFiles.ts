import { listFiles, matchesFileName } from '../listFiles';

const DUMP_FILES = {
  rhythm: {
    pattern: /rhythm\.csv$/,
    description: 'acousticbrainz-lowlevel-features-20220623-rhythm.csv',
  },
  canonical: {
    pattern: /^canonical_musicbrainz_data\.csv$/,
    description: 'canonical_musicbrainz_data.csv',
  },
  redirect: {
    pattern: /^canonical_recording_redirect\.csv$/,
    description: 'canonical_recording_redirect.csv',
  },
  recording: { pattern: /^recording$/, description: 'mbdump/recording' },
};

export type DumpName = keyof typeof DUMP_FILES;

export interface DumpFile {
  name: DumpName;
  filePath: string;
}

/** Finds the four unpacked dump files in `inputPaths` by their published names. */
export async function findDumpFiles(inputPaths: string[]): Promise<DumpFile[]> {
  const filePaths = await listFiles(inputPaths, /\.csv$|^recording$/);
  return Object.entries(DUMP_FILES).map(([name, { pattern, description }]) => {
    const matches = filePaths.filter(filePath =>
      matchesFileName(filePath, pattern),
    );
    if (matches.length !== 1) {
      throw new Error(
        `Expected one unpacked ${description} in ${inputPaths.join(', ')}, found ${matches.length}.`,
      );
    }
    return { name: name as DumpName, filePath: matches[0] };
  });
}
