import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Output,
  type OutputFormat,
} from 'mediabunny';

/** Copies the packets of the audio file `bytes` into a container of `format`. */
export async function convertContainer(bytes: Buffer, format: OutputFormat) {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS }),
    output: new Output({ format, target }),
    copy: { shiftTolerance: Infinity },
  });
  await conversion.execute();
  return Buffer.from(target.buffer!);
}
