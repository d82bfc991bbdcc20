/** Completes the role and the effort of steps from their text and their neighbours. */
import type { Effort } from '../../../model/segment';
import { calculateSum } from '../../math/statistics';
import { expandBlocks } from '../sections';
import type { FileBlock, FileStep, StepRole } from './FileWorkout';
import { classifyEffort } from './targetEfforts';

/** The mean power of a typical workout, as a fraction of the rider's FTP. */
const TYPICAL_FTP_FRACTION = 0.75;

const ROLE_PATTERNS: [StepRole, RegExp][] = [
  ['warmUp', /\bwarm.?up\b/i],
  ['coolDown', /\b(?:cool|warm).?down\b/i],
];
const EFFORT_PATTERNS: [Effort, RegExp][] = [
  ['allOut', /\b(?:sprints?|all.out)\b/i],
  ['easy', /\b(?:easy|jog|walk|recover|recovery|rest)\b/i],
  ['hard', /\b(?:hard|fast|threshold)\b/i],
  ['steady', /\b(?:steady|tempo|endurance)\b/i],
];
const ZONE_PATTERN = /\b(?:zone ?|z)([1-7])\b/i;

export interface InferredStep extends FileStep {
  effort: Effort;
}

export function inferSteps(
  blocks: FileBlock[],
): { repeatCount: number; sections: InferredStep[] }[] {
  const steps = expandBlocks(blocks).map(({ section }) => section);
  const ftpW = estimateFtpW(steps);
  return blocks.map(({ repeatCount, sections }) => ({
    repeatCount,
    sections: sections.map(step => {
      const role = inferRole(step);
      const nextStep = steps.at(steps.indexOf(step) + 1);
      const isInterval =
        nextStep !== undefined && inferRole(nextStep) === 'recovery';
      const effort =
        findStatedEffort({ ...step, role }, ftpW) ??
        (isInterval ? 'hard' : 'steady');
      return { ...step, role, effort };
    }),
  }));
}

function inferRole({ name = '', role }: FileStep): StepRole {
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? role;
}

function findStatedEffort(step: FileStep, ftpW: number): Effort | undefined {
  const { role, effort, powerW, name = '', note = '' } = step;
  if (role === 'warmUp' || role === 'coolDown') {
    return 'easy';
  }
  if (effort) {
    return effort;
  }
  const zone = ZONE_PATTERN.exec(`${name} ${note}`)?.[1];
  if (zone) {
    return classifyEffort('heartRateZone', Number(zone));
  }
  if (role === 'recovery') {
    return 'easy';
  }
  const namedEffort = EFFORT_PATTERNS.find(([, pattern]) =>
    pattern.test(name),
  )?.[0];
  return (
    namedEffort ??
    (powerW === undefined
      ? undefined
      : classifyEffort('ftpFraction', powerW / ftpW))
  );
}

/** A step without a duration counts as one second. */
function estimateFtpW(steps: FileStep[]): number {
  const powerSteps = steps.filter(({ powerW }) => powerW !== undefined);
  const energyJ = calculateSum(
    powerSteps.map(({ powerW = 0, durationS = 1 }) => powerW * durationS),
  );
  const totalS = calculateSum(powerSteps.map(({ durationS = 1 }) => durationS));
  return energyJ / totalS / TYPICAL_FTP_FRACTION;
}
