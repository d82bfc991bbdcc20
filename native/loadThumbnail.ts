import axios from 'axios';
import { Buffer } from 'buffer';
import { Images } from 'react-native-nitro-image';
import { THUMBNAIL_SIZE, type Thumbnail } from '../services/Thumbnail';

const DOWNLOAD_TIMEOUT_MS = 10_000;

export async function loadThumbnail(uri: string): Promise<Thumbnail> {
  // Both platforms read the size and the format from `buffer`, and ignore the other fields.
  const image = await Images.loadFromEncodedImageDataAsync({
    buffer: await readImageFile(uri),
    width: 0,
    height: 0,
    imageFormat: 'jpg',
  });
  const thumbnail = await image.resizeAsync(THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  const { buffer, pixelFormat } = await thumbnail.toRawPixelDataAsync();
  if (pixelFormat === 'unknown') {
    throw new Error('pixelFormat of the resized image is unknown');
  }
  return { bytes: new Uint8Array(buffer), channelOrder: pixelFormat };
}

/** Android's network module does not load a data URI. */
async function readImageFile(uri: string): Promise<ArrayBuffer> {
  if (uri.startsWith('data:')) {
    const base64Text = uri.slice(uri.lastIndexOf(',') + 1);
    return new Uint8Array(Buffer.from(base64Text, 'base64')).buffer;
  }
  const { data } = await axios.get<ArrayBuffer>(uri, {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return data;
}
