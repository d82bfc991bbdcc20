import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import type { SessionSharing } from '../../services/AudioPlayer';
import { createNativeGraph, type NativeGraph } from './createNativeGraph';

/** Longer than a Bluetooth output takes to start. */
const STALL_CHECK_INTERVAL_MS = 3000;

/** The audio session and the context that plays through it. A context whose stream has died is replaced. */
export class NativeOutput {
  sharing: SessionSharing = 'exclusive';
  private graph: NativeGraph | null = null;
  private isStalled = false;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  /** `onStall` receives whether the clock had run since the activation. */
  constructor(private readonly onStall: (hasRun: boolean) => void) {}

  getGraph(): NativeGraph {
    this.graph ??= createNativeGraph();
    return this.graph;
  }

  async activateSession(sharing: SessionSharing): Promise<void> {
    this.sharing = sharing;
    // Set on every activation, because a recording leaves the iOS category at record-only.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
      iosOptions: sharing === 'mixed' ? ['mixWithOthers'] : [],
    });
    // On Android this requests the audio focus, which pauses other apps. `setAudioSessionActivity` rejects if that request failed.
    AudioManager.observeAudioInterruptions(
      sharing === 'exclusive' || Platform.OS === 'ios',
    );
    await AudioManager.setAudioSessionActivity(true);
    await this.resumeContext();
    this.watchClock(false);
  }

  async suspendSession(): Promise<void> {
    clearTimeout(this.stallTimer);
    await this.graph?.context.suspend();
  }

  async releaseSession(): Promise<void> {
    await this.suspendSession();
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  }

  /** On Android, the library opens a context's stream once, and not again after its start has failed. */
  private async resumeContext(): Promise<void> {
    if (this.isStalled) {
      await this.closeContext();
    }
    try {
      await this.getGraph().context.resume();
    } catch {
      await this.closeContext();
      await this.getGraph().context.resume();
    }
  }

  private async closeContext(): Promise<void> {
    const { graph } = this;
    this.graph = null;
    this.isStalled = false;
    await graph?.context.close();
  }

  /** The library sends no event when its stream fails, so only a timer can notice. */
  private watchClock(hasRun: boolean): void {
    const { context } = this.getGraph();
    const timeS = context.currentTime;
    clearTimeout(this.stallTimer);
    this.stallTimer = setTimeout(() => {
      this.isStalled = context.currentTime === timeS;
      if (this.isStalled) {
        this.onStall(hasRun);
      } else {
        this.watchClock(true);
      }
    }, STALL_CHECK_INTERVAL_MS);
  }
}
