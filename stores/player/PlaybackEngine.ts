import {
  listSectionTones,
  type ToneSettings,
} from '../../domain/playback/listTones';
import type { AudioPlayer, Cancel } from '../../services/AudioPlayer';
import type { Unsubscribe } from '../../services/ListenerSet';
import type { NetworkMonitor } from '../../services/NetworkMonitor';
import type { AudioResolver } from './AudioResolver';
import { ClipCache } from './ClipCache';
import { describePlayhead } from './describePlayhead';
import { START_DELAY_S } from './Mixer';
import type {
  PlaybackProgress,
  PlaybackState,
  PlaybackStatus,
} from './PlaybackState';
import { Playhead, type Program } from './Playhead';
import { SoundSchedule } from './SoundSchedule';
import { SpokenCues } from './SpokenCues';

/** About ten seconds. */
const RETRY_TICK_COUNT = 10;

export interface PlaybackServices {
  audioPlayer: AudioPlayer;
  audioResolver: AudioResolver;
  networkMonitor: NetworkMonitor;
}

export interface SoundSettings extends ToneSettings {
  isCountdownOn: boolean;
  isSpeechOn: boolean;
}

type Listener = (state: PlaybackState, progress: PlaybackProgress) => void;

/**
 * Plays one program, once. Every command changes the playhead and then calls `updatePlayback`, which
 * also runs once a second from the audio clock. No JavaScript timer is involved.
 */
export class PlaybackEngine {
  readonly playhead: Playhead;
  readonly clipCache: ClipCache;
  private readonly audioPlayer: AudioPlayer;
  private readonly soundSchedule: SoundSchedule;
  private readonly spokenCues: SpokenCues;
  private readonly unsubscribeFromNetwork: Unsubscribe;
  /** Null while paused. Each activation has its own object, so a late one changes nothing. */
  private activation: { isComplete: boolean } | null = null;
  private isOutputBusy = false;
  private cancelTick: Cancel | null = null;
  private tickCount = 0;

  constructor(
    services: PlaybackServices,
    program: Program,
    private settings: SoundSettings,
    private readonly listener: Listener,
  ) {
    const { audioPlayer, networkMonitor } = services;
    this.audioPlayer = audioPlayer;
    this.clipCache = new ClipCache(services, () => this.updatePlayback());
    this.playhead = new Playhead(program, this.clipCache, audioPlayer);
    this.soundSchedule = new SoundSchedule(audioPlayer, this.clipCache);
    this.spokenCues = new SpokenCues(audioPlayer);
    this.unsubscribeFromNetwork = networkMonitor.subscribe(() =>
      this.clipCache.retryOfflineClips(),
    );
  }

  async resumePlayback(): Promise<void> {
    if (this.activation) {
      return;
    }
    const activation = { isComplete: false };
    this.activation = activation;
    this.isOutputBusy = false;
    const sharing =
      this.playhead.program.mode === 'coach' ? 'mixed' : 'exclusive';
    const pendingGrant = this.audioPlayer.activateSession(sharing).then(
      () => true,
      () => false,
    );
    this.updatePlayback();
    const isGranted = await pendingGrant;
    if (this.activation === activation) {
      this.isOutputBusy = !isGranted;
      this.activation = isGranted ? { isComplete: true } : null;
      this.updatePlayback();
    }
  }

  pausePlayback(): void {
    if (this.activation) {
      this.activation = null;
      this.updatePlayback();
      this.audioPlayer.suspendSession();
    }
  }

  runCommand(command: (playhead: Playhead) => void): void {
    this.playhead.updatePosition();
    command(this.playhead);
    this.updatePlayback();
  }

  replaceProgram(program: Program, settings: SoundSettings): void {
    this.settings = settings;
    this.runCommand(playhead => playhead.replaceProgram(program));
  }

  dispose(): void {
    this.activation = null;
    this.unsubscribeFromNetwork();
    this.stopSounds();
    this.clipCache.retainRecordings([]);
    this.audioPlayer.releaseSession();
  }

  private updatePlayback(): void {
    const { songPlayer } = this.playhead;
    this.playhead.updatePosition();
    if (this.activation && !songPlayer.getCursor()) {
      this.activation = null;
      this.audioPlayer.releaseSession();
    }
    // Once the section clock runs, it waits for no download.
    const isOnSectionClock =
      songPlayer.mixer.current && this.playhead.getSection();
    const isWaiting =
      songPlayer.getClipStatus() === 'loading' && !isOnSectionClock;
    let status: PlaybackStatus = this.activation ? 'loading' : 'paused';
    if (this.activation?.isComplete && !isWaiting) {
      status = 'playing';
      this.updateVoices();
      this.scheduleSounds();
      this.scheduleTick();
    } else {
      this.stopSounds();
    }
    this.loadRecordings();
    this.publishState(status);
  }

  private updateVoices(): void {
    const { sectionClock, songPlayer } = this.playhead;
    const section = this.playhead.getSection();
    if (section) {
      sectionClock.startRunning(
        this.audioPlayer.getCurrentTimeS() + START_DELAY_S,
      );
    }
    songPlayer.updateVoice();
    const { cursor, timeS } = this.playhead.findTransition();
    const canJoin =
      cursor &&
      (section || songPlayer.getClipStatus(cursor.item) !== 'loading');
    songPlayer.mixer.planJoin(
      canJoin ? songPlayer.createRequest(cursor) : null,
      timeS,
    );
  }

  private scheduleSounds(): void {
    const { sectionClock, songPlayer } = this.playhead;
    const section = this.playhead.getSection();
    const startTimeS = sectionClock.getStartTimeS();
    const sectionTones =
      section && startTimeS !== null && this.settings.isCountdownOn
        ? listSectionTones(section, startTimeS, sectionClock.getEndTimeS())
        : [];
    this.soundSchedule.setSounds(
      songPlayer.mixer.listVoices(),
      this.settings,
      sectionTones,
    );
    if (section && this.settings.isSpeechOn) {
      this.spokenCues.announceSection(section, sectionClock.index);
    } else {
      this.spokenCues.stopSpeech();
    }
  }

  /** The next tick is at the next whole second of the section or song, or at the next transition. */
  private scheduleTick(): void {
    const { sectionClock, songPlayer } = this.playhead;
    const nowS = this.audioPlayer.getCurrentTimeS();
    const originS =
      sectionClock.getStartTimeS() ??
      songPlayer.mixer.current?.getTimeS(0) ??
      nowS;
    const timeS = Math.min(
      originS + Math.round(nowS - originS) + 1,
      sectionClock.getEndTimeS(),
      this.playhead.findTransition().timeS,
    );
    this.cancelTick?.();
    this.cancelTick = this.audioPlayer.scheduleCallback(
      Math.max(timeS, nowS),
      () => {
        this.tickCount += 1;
        if (this.tickCount % RETRY_TICK_COUNT === 0) {
          this.clipCache.retryOfflineClips();
        }
        this.updatePlayback();
      },
    );
  }

  private stopSounds(): void {
    this.playhead.sectionClock.stopRunning();
    this.playhead.songPlayer.stopVoices();
    this.cancelTick?.();
    this.cancelTick = null;
    this.soundSchedule.cancelSounds();
    this.spokenCues.stopSpeech();
  }

  /** Keeps the audio of the current item and of the one that follows it. Nothing loads during a pause. */
  private loadRecordings(): void {
    const cursor = this.playhead.songPlayer.getCursor();
    if (cursor && !this.activation) {
      return;
    }
    const items = cursor
      ? [cursor.item, this.playhead.findItemToPreload()]
      : [];
    this.clipCache.retainRecordings(
      items.flatMap(item =>
        item?.track && item.source
          ? { songId: item.track.songId, source: item.source }
          : [],
      ),
    );
  }

  private publishState(status: PlaybackStatus): void {
    // Reading the clock would open the audio device.
    const nowS = status === 'playing' ? this.audioPlayer.getCurrentTimeS() : 0;
    const { state, progress } = describePlayhead(
      this.playhead,
      { status, isOutputBusy: this.isOutputBusy },
      nowS,
    );
    this.listener(state, progress);
  }
}
