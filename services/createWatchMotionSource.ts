import {
  type StopMessage,
  WATCH_PROTOCOL_VERSION,
  watchMessageSchema,
} from '../domain/golf/watch/watchMessages';
import type { Unsubscribe } from './ListenerSet';
import type { MotionSource } from './MotionSource';

/** The platform's message channel to the companion app. */
export interface WatchLink {
  subscribe(listener: (payload: unknown) => void): Unsubscribe;
  /** A failure is ignored, because the watch also stops itself after a timeout. */
  sendMessage(message: StopMessage): void;
}

/** Drops invalid messages, repeated batches and messages of a capture that has ended or been replaced. */
export function createWatchMotionSource(link: WatchLink): MotionSource {
  const endedCaptureIds = new Set<string>();
  return {
    subscribe(listener) {
      let capture: { id: string; sequences: Set<number> } | null = null;

      function handlePayload(payload: unknown): void {
        const message = watchMessageSchema.safeParse(payload).data;
        if (!message || endedCaptureIds.has(message.captureId)) {
          return;
        }
        if (capture && capture.id !== message.captureId) {
          endedCaptureIds.add(capture.id);
          capture = null;
          listener({ type: 'stopped' });
        }
        if (message.type === 'end') {
          endedCaptureIds.add(message.captureId);
          capture = null;
          listener({ type: message.reason });
          return;
        }
        capture ??= { id: message.captureId, sequences: new Set() };
        if (!capture.sequences.has(message.sequence)) {
          capture.sequences.add(message.sequence);
          listener({ type: 'samples', samples: message.samples });
        }
      }

      const unsubscribe = link.subscribe(handlePayload);
      return () => {
        unsubscribe();
        // Without a watch, react-native-wear-connectivity invokes its error callback twice, which is fatal.
        if (capture) {
          link.sendMessage({
            version: WATCH_PROTOCOL_VERSION,
            type: 'stop',
            captureId: capture.id,
          });
        }
      };
    },
  };
}
