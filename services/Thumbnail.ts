/** The width and height of a Thumbnail in pixels. */
export const THUMBNAIL_SIZE = 24;

/** The pixels of a reduced image, with one byte per channel. */
export interface Thumbnail {
  bytes: ArrayLike<number>;
  /** One letter per channel, such as `RGBA` or `BGRX`. */
  channelOrder: string;
}

/** Takes a URL or a base64 data URI. Rejects when the image cannot be fetched or decoded. */
export type LoadThumbnail = (uri: string) => Promise<Thumbnail>;
