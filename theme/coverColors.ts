/** Colours that come from a song's cover, with the method that Android uses for its media controls. */
import {
  argbFromHex,
  argbFromRgb,
  Hct,
  hexFromArgb,
  QuantizerCelebi,
  Score,
} from '@material/material-color-utilities';
import type { Thumbnail } from '../services/Thumbnail';

const CLUSTER_COUNT = 16;
/** An HCT tone fixes the luminance. Beyond these tones, a text colour's contrast would fall below 4.5. */
const DARK_TINT = { tone: 21, maxChroma: 40 };
const LIGHT_TINT = { tone: 92, maxChroma: 24 };

/** Returns the most prominent colourful colour of an image, or null for a greyscale one. */
export function findProminentColor({
  bytes,
  channelOrder,
}: Thumbnail): string | null {
  const [red, green, blue] = ['R', 'G', 'B'].map(channel =>
    channelOrder.indexOf(channel),
  );
  const pixels: number[] = [];
  for (let offset = 0; offset < bytes.length; offset += channelOrder.length) {
    pixels.push(
      argbFromRgb(
        bytes[offset + red],
        bytes[offset + green],
        bytes[offset + blue],
      ),
    );
  }
  const [color] = Score.score(QuantizerCelebi.quantize(pixels, CLUSTER_COUNT), {
    desired: 1,
    fallbackColorARGB: 0,
  });
  return color === 0 ? null : hexFromArgb(color);
}

/** Returns a background with the hue of `color`, on which every text colour of the theme is legible. */
export function createTint(color: string, isDark: boolean): string {
  const { tone, maxChroma } = isDark ? DARK_TINT : LIGHT_TINT;
  const { hue, chroma } = Hct.fromInt(argbFromHex(color));
  return hexFromArgb(Hct.from(hue, Math.min(chroma, maxChroma), tone).toInt());
}
