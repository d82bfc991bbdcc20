import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { DARK_COLORS } from '../../theme/colors';

const DRAWING = { width: 208, height: 120, shelfY: 114 };
const SPINE_HEIGHTS = [56, 82, 108, 82];
const ACCENT_SPINE_INDEX = 2;

export function ShelfDrawing(): ReactElement {
  const { colors } = useTheme();
  const { width, height, shelfY } = DRAWING;
  return (
    <Svg aria-hidden width={width} height={height}>
      {SPINE_HEIGHTS.map((spineHeight, index) => (
        <Rect
          key={index}
          x={17 + index * 35}
          y={shelfY - 4 - spineHeight}
          width={28}
          height={spineHeight}
          rx={6}
          fill={
            index === ACCENT_SPINE_INDEX ? colors.accent : colors.surfaceRaised
          }
        />
      ))}
      <Circle
        cx={176}
        cy={shelfY - 24}
        r={12.5}
        fill="none"
        stroke={DARK_COLORS.highlight}
        strokeWidth={15}
      />
      <Rect
        y={shelfY}
        width={width}
        height={5}
        rx={2.5}
        fill={colors.outline}
      />
    </Svg>
  );
}
