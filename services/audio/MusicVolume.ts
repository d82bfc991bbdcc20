import type { Cancel } from '../AudioPlayer';
import { ListenerSet } from '../ListenerSet';

/** Leaves headroom for a tone on top of the music. */
const MUSIC_GAIN = 0.8;
/** 12 dB lower. */
const DUCKED_GAIN = 0.2;

/** The gain of all music. It is ducked while a spoken cue or the system asks for that. */
export class MusicVolume {
  /** Emits the previous gain. */
  readonly changes = new ListenerSet<number>();
  private duckingCount = 0;

  getGain(): number {
    return this.duckingCount > 0 ? DUCKED_GAIN : MUSIC_GAIN;
  }

  startDucking(): Cancel {
    this.changeDuckingCount(1);
    return () => this.changeDuckingCount(-1);
  }

  private changeDuckingCount(step: 1 | -1): void {
    const previousGain = this.getGain();
    this.duckingCount += step;
    this.changes.emit(previousGain);
  }
}
