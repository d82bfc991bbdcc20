export function encodeUint16(...values: number[]) {
  return Buffer.from(Uint16Array.from(values).buffer).swap16();
}

export function encodeUint32(...values: number[]) {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

export function encodeBigEndianPcm(samples: Float32Array) {
  return Buffer.from(
    new Int16Array(samples.map(sample => sample * 0x7fff)).buffer,
  ).swap16();
}

/** Returns the unreflected CRC with an initial value of 0, which FLAC and Ogg use. */
export function calculateCrc(
  bytes: Buffer,
  bitCount: number,
  polynomial: number,
) {
  const shift = 32 - bitCount;
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte << 24;
    for (let bit = 0; bit < 8; bit++) {
      crc = crc < 0 ? (crc << 1) ^ (polynomial << shift) : crc << 1;
    }
  }
  return crc >>> shift;
}
