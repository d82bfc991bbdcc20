/** The width and height of the frames that the camera delivers. */
export const CAMERA_FRAME_SIZE = 128;

/** A square, upright greyscale frame. */
export interface LumaFrame {
  /** Seconds on the camera's clock, from any origin. */
  timeS: number;
  /** The width and height in pixels. */
  size: number;
  /** One byte per pixel, row by row from the top. */
  pixels: Uint8Array;
}
