import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ICON_GLYPHS } from '../theme/iconGlyphs.ts';

const OUTPUT_DIRECTORY = 'build/fonts';
const TEXT_FONT_DIRECTORY = 'assets/fonts';
const ICON_FONT_PATH = createRequire(import.meta.url).resolve(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
);
/** A title can contain any character, so a text font keeps the whole Basic Multilingual Plane. */
const TEXT_CODE_POINTS = Array.from({ length: 0x10000 }, (_, index) => index);

export const FONT_SOURCES = [
  { fontPath: ICON_FONT_PATH, codePoints: Object.values(ICON_GLYPHS) },
  ...readdirSync(TEXT_FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => ({
      fontPath: path.join(TEXT_FONT_DIRECTORY, fileName),
      codePoints: TEXT_CODE_POINTS,
    })),
];

export function getWebFontPath(fontPath: string): string {
  return `${OUTPUT_DIRECTORY}/${path.parse(fontPath).name}.woff2`;
}

/** Writes the WOFF2 fonts that web/index.css refers to. */
export async function writeWebFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fontPath, codePoints } of FONT_SOURCES) {
    const text = codePoints.map(value => String.fromCodePoint(value)).join('');
    await writeFile(
      getWebFontPath(fontPath),
      await subsetFont(await readFile(fontPath), text, {
        targetFormat: 'woff2',
      }),
    );
  }
}
