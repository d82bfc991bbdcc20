import {
  argbFromHex,
  Hct,
  hexFromArgb,
} from '@material/material-color-utilities';

/** An HCT tone fixes the luminance. Beyond these tones, a text colour's contrast would fall below 4.5. */
const DARK_TINT = { tone: 21, maxChroma: 40 };
const LIGHT_TINT = { tone: 92, maxChroma: 18 };

/** Returns a background with the hue of `color`, on which every text colour of the theme is legible. */
export function createTint(color: string, isDark: boolean): string {
  const { tone, maxChroma } = isDark ? DARK_TINT : LIGHT_TINT;
  const { hue, chroma } = Hct.fromInt(argbFromHex(color));
  return hexFromArgb(Hct.from(hue, Math.min(chroma, maxChroma), tone).toInt());
}
