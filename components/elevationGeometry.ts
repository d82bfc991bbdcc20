import { interpolateElevation } from '../domain/ride/interpolateElevation';
import type { ElevationPoint } from '../model/ride';
import type { Segment } from '../model/segment';
import { SPACING } from '../theme/themes';

/** The scale spans at least this much, so that a flat ride looks flat. */
const MIN_RANGE_M = 80;
const TOP_CLEARANCE = SPACING.sm;
const BOTTOM_CLEARANCE = SPACING.lg;

export interface TerrainPaths {
  type: Segment['type'];
  linePath: string;
  areaPath: string;
}

export interface ElevationGeometry {
  /** One entry per type, which keeps the number of native views constant. */
  paths: TerrainPaths[];
  getX(timeS: number): number;
  getY(timeS: number): number;
}

export function createElevationGeometry(
  segments: Segment[],
  elevation: ElevationPoint[],
  width: number,
  height: number,
): ElevationGeometry {
  const durationS = segments[segments.length - 1].endS;
  const elevationsM =
    elevation.length > 0 ? elevation.map(({ eleM }) => eleM) : [0];
  const minM = Math.min(...elevationsM);
  const rangeM = Math.max(Math.max(...elevationsM) - minM, MIN_RANGE_M);
  const lowestY = height - BOTTOM_CLEARANCE;

  const getX = (timeS: number): number => (timeS / durationS) * width;
  const scaleElevation = (eleM: number): number =>
    lowestY - ((eleM - minM) / rangeM) * (lowestY - TOP_CLEARANCE);
  const getPoint = (tS: number): ElevationPoint => ({
    tS,
    eleM: interpolateElevation(elevation, tS),
  });

  const pathsByType = new Map<Segment['type'], TerrainPaths>();
  for (const { type, startS, endS } of segments) {
    const points = [
      getPoint(startS),
      ...elevation.filter(({ tS }) => tS > startS && tS < endS),
      getPoint(endS),
    ];
    const line = `M${points.map(({ tS, eleM }) => `${getX(tS).toFixed(1)} ${scaleElevation(eleM).toFixed(1)}`).join('L')}`;
    const { linePath = '', areaPath = '' } = pathsByType.get(type) ?? {};
    pathsByType.set(type, {
      type,
      linePath: linePath + line,
      areaPath: `${areaPath}${line}V${height}H${getX(startS).toFixed(1)}z`,
    });
  }
  return {
    paths: [...pathsByType.values()],
    getX,
    getY: timeS => scaleElevation(getPoint(timeS).eleM),
  };
}
