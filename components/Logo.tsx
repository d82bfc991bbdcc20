import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { DARK_COLORS } from '../theme/colors';

/** The Instep mark, as in web/public/logo.svg. It has the same colours in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={DARK_COLORS.accentSurface} />
      <Path
        d="M20 71l3-12M36 71l6-25M52 71l10-42"
        stroke={DARK_COLORS.accent}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Circle cx={74} cy={68} r={8} fill={DARK_COLORS.highlight} />
    </Svg>
  );
}
