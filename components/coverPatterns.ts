import { COVER_PALETTES } from '../theme/colors';

/** An SVG path of a generated cover, in a 100 × 100 view box. */
export interface CoverLayer {
  path: string;
  opacity: number;
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function createCapsulePath(x: number, height: number): string {
  return `M${x - 5} ${50 - height / 2}a5 5 0 0 1 10 0v${height}a5 5 0 0 1 -10 0z`;
}

const SUNSET = [
  {
    path: 'M23 56a28 28 0 1 1 54 0zM25 61h50l-3 5H28zM32 71h36l-8 5H40z',
    opacity: 1,
  },
];

const RIPPLES = [95, 72, 50, 28].map(radius => ({
  path: createCirclePath(10, 90, radius),
  opacity: 0.36,
}));

const MOUNTAINS = [
  {
    path: `M0 100L36 32l23 42 15-24 26 50z${createCirclePath(76, 22, 9)}`,
    opacity: 1,
  },
];

const WAVEFORM = [
  {
    path: [18, 46, 62, 34, 10]
      .map((height, index) => createCapsulePath(19 + index * 15.5, height))
      .join(''),
    opacity: 1,
  },
];

const ECLIPSE = [
  { path: createCirclePath(38, 50, 26), opacity: 0.85 },
  { path: createCirclePath(62, 50, 26), opacity: 0.5 },
];

const RECORD = [
  { path: createCirclePath(50, 50, 37), opacity: 0.3 },
  { path: createCirclePath(50, 50, 25), opacity: 0.45 },
  { path: createCirclePath(50, 50, 11), opacity: 1 },
];

const CHEVRONS = [14, 36, 58].map((x, index) => ({
  path: `M${x} 26h14l16 24-16 24h-14l16-24z`,
  opacity: 0.4 + index * 0.3,
}));

const COVER_PATTERNS: CoverLayer[][] = [
  SUNSET,
  RIPPLES,
  MOUNTAINS,
  WAVEFORM,
  ECLIPSE,
  RECORD,
  CHEVRONS,
];

export function getGeneratedCover(songId: string): {
  palette: { background: string; foreground: string };
  layers: CoverLayer[];
} {
  const hash = hashText(songId);
  // The two lengths are coprime, so every combination occurs.
  return {
    palette: COVER_PALETTES[hash % COVER_PALETTES.length],
    layers: COVER_PATTERNS[hash % COVER_PATTERNS.length],
  };
}

function hashText(text: string): number {
  const prime = 1_000_003;
  return Array.from(text).reduce(
    (hash, character) => (hash * 131 + character.charCodeAt(0)) % prime,
    0,
  );
}
