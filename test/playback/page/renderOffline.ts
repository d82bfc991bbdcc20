/**
 * Runs the app's player on an OfflineAudioContext. Songs are moved to the left channel and tones
 * sound in both, so one rendering yields the two signals separately.
 */
import type { StretchNode } from 'signalsmith-stretch';
import { waitForTimeout } from '../../../domain/waitForTimeout';
import { publicPlaylistSchema } from '../../../model/playlist';
import { HttpTransport } from '../../../services/api/HttpTransport';
import { createAudioScheduler } from '../../../services/audio/createAudioScheduler';
import type { AudioPlayer } from '../../../services/AudioPlayer';
import { createPlayer } from '../../../stores/player/Player';
import { createTestResolver } from '../../player/createTestResolver';
import { createWebGraph } from '../../../web/audio/createWebGraph';
import { createLocalStore } from '../../../web/localStore';
import { networkMonitor } from '../../../web/monitors';
import { tokenStore } from '../../../web/tokenStore';
import { SAMPLE_RATE_HZ } from '../RenderRequest';

/** Rendering waits for the page this often, so an event reaches the player up to this much late. */
const EVENT_INTERVAL_S = 0.5;
const PLAYLIST_DEFAULTS = { title: 'Rendering', mode: 'tempo', totalS: 0 };

window.renderOffline = async ({
  playlist,
  settings = {},
  beats = null,
  commands = [],
  durationS,
}) => {
  const context = new OfflineAudioContext({
    numberOfChannels: 2,
    length: durationS * SAMPLE_RATE_HZ,
    sampleRate: SAMPLE_RATE_HZ,
  });
  const audioPlayer = createOfflinePlayer(context);
  const api = {
    serverUrl: location.origin,
    bpm: { getBeats: async () => ({ fullBeats: beats, previewBeats: null }) },
  };
  const player = createPlayer({
    api,
    audioPlayer,
    audioResolver: createTestResolver(api.bpm, audioPlayer),
    keyValueStore: createLocalStore('bench'),
    networkMonitor,
  });
  player.settings.getState().changeSettings(settings);
  player.listen
    .getState()
    .startPlaylist(
      publicPlaylistSchema.parse({ ...PLAYLIST_DEFAULTS, ...playlist }),
    );

  const joinTimesS: number[] = [];
  player.listen.subscribe(({ index }, previous) => {
    if (index > previous.index) {
      joinTimesS.push(context.currentTime);
    }
  });

  function runCommands(timeS: number): void {
    const { setTempoOverride, skipToNext } = player.listen.getState();
    for (const command of commands.filter(other => other.timeS === timeS)) {
      if (command.type === 'tempo') {
        setTempoOverride(command.bpm);
      } else {
        skipToNext();
      }
    }
  }

  for (let timeS = 0; timeS < durationS; timeS += EVENT_INTERVAL_S) {
    context.suspend(timeS).then(async () => {
      runCommands(timeS);
      await audioPlayer.waitUntilIdle();
      await context.resume();
    });
  }
  const buffer = await context.startRendering();
  const tones = buffer.getChannelData(1);
  const music = buffer
    .getChannelData(0)
    .map((sample, index) => sample - tones[index]);
  await fetch('/rendering', {
    method: 'POST',
    body: new Blob([music, tones], { type: 'application/octet-stream' }),
  });
  return joinTimesS;
};

function createOfflinePlayer(
  context: OfflineAudioContext,
): AudioPlayer & { waitUntilIdle(): Promise<void> } {
  const downloads: Promise<unknown>[] = [];
  const stretchNodes = new Set<StretchNode>();
  const webGraph = createWebGraph(context);
  const graph = {
    ...webGraph,
    decodeAudio: (bytes: ArrayBuffer) =>
      webGraph.decodeAudio(bytes).then(moveToLeftChannel),
    createSource(buffer: AudioBuffer, rate: number) {
      const source = webGraph.createSource(buffer, rate);
      if (source.output instanceof AudioWorkletNode) {
        stretchNodes.add(source.output as StretchNode);
      }
      return source;
    },
  };
  const scheduler = createAudioScheduler(
    () => graph,
    new HttpTransport(location.origin, tokenStore),
  );
  return {
    ...scheduler,
    loadClip(url, signal) {
      const download = scheduler.loadClip(url, signal);
      downloads.push(download);
      return download;
    },
    async waitUntilIdle() {
      await Promise.allSettled(downloads);
      // The player schedules a downloaded song in later microtasks.
      await waitForTimeout(0);
      // An offline worklet reads messages only while suspended. A reply shows that it has read the earlier ones.
      await Promise.all([...stretchNodes].map(node => node.latency()));
    },
    async activateSession() {},
    suspendSession() {},
    async releaseSession() {},
    setNowPlaying() {},
    speakText: () => () => {},
    subscribe: () => () => {},
  };
}

function moveToLeftChannel(buffer: AudioBuffer): AudioBuffer {
  const { length, sampleRate } = buffer;
  const stereo = new AudioBuffer({ numberOfChannels: 2, length, sampleRate });
  stereo.copyToChannel(buffer.getChannelData(0), 0);
  return stereo;
}
