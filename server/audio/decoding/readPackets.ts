/** Groups a track's packets into blocks that each decode to a bounded number of samples. */
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  NullTarget,
  OggOutputFormat,
  Output,
  type InputAudioTrack,
} from 'mediabunny';

/** The largest packet, a FLAC frame of eight channels, decodes to 2 MB. */
const PACKETS_PER_BATCH = 16;
const OGG_PAGE_DURATION_S = 1;

export async function* readPacketBatches(
  track: InputAudioTrack,
): AsyncGenerator<Uint8Array[]> {
  const batch: Uint8Array[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (batch.length === PACKETS_PER_BATCH) {
      yield batch.splice(0);
    }
    batch.push(packet.data);
  }
  yield batch;
}

/** The Opus and Vorbis decoders take only Ogg pages, whichever container the packets come from. */
export async function* readOggPages(
  track: InputAudioTrack,
  codec: 'opus' | 'vorbis',
): AsyncGenerator<Uint8Array> {
  const pages: Uint8Array[] = [];
  const output = new Output({
    target: new NullTarget(),
    format: new OggOutputFormat({
      maximumPageDuration: OGG_PAGE_DURATION_S,
      // The multiplexer reuses the memory of `page`.
      onPage: page => pages.push(page.slice()),
    }),
  });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();

  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  const firstTimestampS = await track.getFirstTimestamp();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const timestamp = packet.timestamp - firstTimestampS;
    await source.add(packet.clone({ timestamp }), { decoderConfig });
    yield* pages.splice(0);
  }
  await output.finalize();
  yield* pages;
}
