/** The method is that of Android's media controls: cluster the pixels, then score each cluster by area and chroma. */
import {
  argbFromRgb,
  hexFromArgb,
  QuantizerCelebi,
  Score,
} from '@material/material-color-utilities';
import type { Thumbnail } from '../services/Thumbnail';

const CLUSTER_COUNT = 16;

/** Returns the most prominent colour of an image, or null for a greyscale one. */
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
