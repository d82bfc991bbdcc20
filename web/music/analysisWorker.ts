import { measureAudio } from '../../domain/music/measureAudio';

addEventListener('message', ({ data, ports }: MessageEvent<Float32Array[]>) =>
  ports[0].postMessage(measureAudio(data)),
);
