/** Reads ERG and MRC files, which differ only in the unit of power. */
import { parseDecimal } from '../../format/numbers';
import {
  createStepBlock,
  parseFileNumber,
  type FileStep,
  type FileWorkout,
} from './FileWorkout';
import { classifyEffort } from './targetEfforts';
import { WorkoutFileError } from './WorkoutFileError';

const COLUMNS_LINE = /^\s*MINUTES\s+(WATTS|PERCENT|FTP)/im;
const FTP_LINE = /^\s*FTP\s*=(.*)$/im;
const DESCRIPTION_LINE = /^\s*DESCRIPTION\s*=(.*)$/im;
/** The start in seconds, the text, and the seconds for which it shows. */
const CUE_LINE = /^(\d+)\s+(.*?)(?:\s\d+)?$/;

interface Point {
  timeS: number;
  power: number;
}

export function readErgWorkout(text: string): FileWorkout {
  const unit = COLUMNS_LINE.exec(text)?.[1].toUpperCase();
  if (!unit) {
    throw new WorkoutFileError('notInMinutes');
  }
  const lines = text.split(/[\r\n]/).map(line => line.trim());
  const dataLines = findSectionLines(lines, 'COURSE DATA');
  if (!dataLines) {
    throw new WorkoutFileError('damagedFile');
  }
  const ftp =
    unit === 'WATTS' ? parseDecimal(FTP_LINE.exec(text)?.[1] ?? '') : 100;
  const points = dataLines.flatMap(parsePoint);
  const cues = (findSectionLines(lines, 'COURSE TEXT') ?? []).flatMap(parseCue);

  // Two points with the same time are a jump, and give a step of 0 s.
  const steps = points.slice(1).map((end, index): FileStep => {
    const start = points[index];
    if (end.timeS < start.timeS) {
      throw new WorkoutFileError(
        'invalidValue',
        'a time before the one above it',
      );
    }
    const power = (start.power + end.power) / 2;
    return {
      role: 'work',
      durationS: end.timeS - start.timeS,
      note: cues.find(({ timeS }) => timeS >= start.timeS && timeS < end.timeS)
        ?.note,
      ...(ftp
        ? { effort: classifyEffort('ftpFraction', power / ftp) }
        : { powerW: power }),
    };
  });
  return {
    name: DESCRIPTION_LINE.exec(text)?.[1],
    sport: 'ride',
    blocks: steps.map(createStepBlock),
    notices: [],
  };
}

/** Returns the lines between `[name]` and `[END name]` without comments, or null if either is missing. */
function findSectionLines(lines: string[], name: string): string[] | null {
  const upperCaseLines = lines.map(line => line.toUpperCase());
  const startIndex = upperCaseLines.indexOf(`[${name}]`);
  const endIndex = upperCaseLines.indexOf(`[END ${name}]`);
  return startIndex === -1 || endIndex === -1
    ? null
    : lines.slice(startIndex + 1, endIndex).filter(line => /^[^;#]/.test(line));
}

function parsePoint(line: string): Point[] {
  const [minutesText, powerText] = line.split(/\s+/);
  if (powerText?.toUpperCase() === 'LAP') {
    return [];
  }
  return [
    {
      timeS: parseFileNumber('minutes', minutesText) * 60,
      power: parseFileNumber(`power at ${minutesText}`, powerText),
    },
  ];
}

function parseCue(line: string): { timeS: number; note: string }[] {
  const match = CUE_LINE.exec(line);
  return match ? [{ timeS: Number(match[1]), note: match[2] }] : [];
}
