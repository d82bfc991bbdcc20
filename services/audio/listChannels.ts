interface ChannelBuffer {
  numberOfChannels: number;
  getChannelData(channelIndex: number): Float32Array;
}

export function listChannels(buffer: ChannelBuffer): Float32Array[] {
  return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
    buffer.getChannelData(index),
  );
}
