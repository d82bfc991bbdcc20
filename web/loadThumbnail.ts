import { THUMBNAIL_SIZE, type Thumbnail } from '../services/Thumbnail';

/** Also rejects for an image from another origin that sends no CORS header. */
export async function loadThumbnail(uri: string): Promise<Thumbnail> {
  const image = new Image();
  image.crossOrigin = 'anonymous';
  image.src = uri;
  await image.decode();
  const canvas = new OffscreenCanvas(THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  const context = canvas.getContext('2d')!;
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
  return { bytes: data, channelOrder: 'RGBA' };
}
