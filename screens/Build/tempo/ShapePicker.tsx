import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { TileGroup, type TileOption } from '../../../components/TileGroup';
import { CURVE_NAMES } from '../../../domain/format/playlistText';
import { setCurve } from '../../../domain/tempo/shapeEdits';
import type { Shape } from '../../../model/tempo';
import { useStores } from '../../../stores/StoresContext';
import type { ColorName } from '../../../theme/colors';
import { SIZES } from '../../../theme/themes';

type CurveChoice = Shape['curve'] | 'none';

/** Paths in a 44 × 24 view box. */
const GLYPH_PATHS: Record<CurveChoice, string> = {
  none: 'M3 13H41',
  rise: 'M3 21L41 5',
  bell: 'M3 21Q22 -11 41 21',
  fade: 'M3 5L41 21',
};

const OPTIONS = (['none', 'rise', 'bell', 'fade'] as const).map(
  (choice): TileOption<CurveChoice> => ({
    value: choice,
    label: choice === 'none' ? 'None' : CURVE_NAMES[choice],
    renderGlyph: color => (
      <CurveGlyph path={GLYPH_PATHS[choice]} color={color} />
    ),
  }),
);

export const ShapePicker = memo(function ShapePickerView(): ReactElement {
  const { build } = useStores();
  const value = useStore(build, ({ settings }) =>
    settings.isShaped ? settings.shape.curve : 'none',
  );

  function selectCurve(choice: CurveChoice): void {
    const { settings, updateSettings } = build.getState();
    updateSettings(
      choice === 'none'
        ? { isShaped: false }
        : { isShaped: true, shape: setCurve(settings.shape, choice) },
    );
  }

  return (
    <TileGroup
      label="Shape"
      options={OPTIONS}
      value={value}
      onChange={selectCurve}
    />
  );
});

function CurveGlyph({
  path,
  color,
}: {
  path: string;
  color: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={SIZES.touchTarget}
      height={SIZES.icon + SIZES.progressBar}
      viewBox="0 0 44 24"
    >
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={SIZES.border}
        strokeLinecap="round"
      />
    </Svg>
  );
}
