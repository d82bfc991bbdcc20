import type { Section } from '../../domain/playback/listSections';
import type { AudioScheduler } from '../../services/AudioPlayer';

/** The position in a workout. No choice of song moves it. */
export class SectionClock {
  /** Equals the number of sections after the last one. */
  index = 0;
  /** True from Stay here until it is released or the section changes. */
  isHeld = false;
  /** The elapsed time from which the clock last started. */
  private offsetS = 0;
  /** The audio clock's time at the start of the section. Null while this clock is stopped. */
  private startTimeS: number | null = null;

  constructor(
    public sections: Section[],
    private readonly audioClock: Pick<AudioScheduler, 'getCurrentTimeS'>,
  ) {}

  getSection(): Section | null {
    return this.sections[this.index] ?? null;
  }

  getNextSection(): Section | null {
    return this.sections[this.index + 1] ?? null;
  }

  getElapsedS(): number {
    return this.startTimeS === null
      ? this.offsetS
      : Math.max(
          this.offsetS,
          this.audioClock.getCurrentTimeS() - this.startTimeS,
        );
  }

  getStartTimeS(): number | null {
    return this.startTimeS;
  }

  /** Infinite while the clock is stopped, and in a section that only the athlete ends. */
  getEndTimeS(): number {
    const section = this.getSection();
    return this.startTimeS === null || !section || section.segment?.isOpenEnded
      ? Infinity
      : this.startTimeS + section.durationS;
  }

  /** Continues from `timeS`, unless the clock is running or held. */
  startRunning(timeS: number): void {
    if (!this.isHeld) {
      this.startTimeS ??= timeS - this.offsetS;
    }
  }

  stopRunning(): void {
    this.offsetS = this.getElapsedS();
    this.startTimeS = null;
  }

  setHeld(isHeld: boolean): void {
    this.stopRunning();
    this.isHeld = isHeld;
  }

  /** Leaves the clock stopped. */
  moveToSection(index: number, elapsedS = 0): void {
    this.index = Math.min(index, this.sections.length);
    this.offsetS = elapsedS;
    this.startTimeS = null;
    this.isHeld = false;
  }

  passEndedSections(): void {
    while (
      this.startTimeS !== null &&
      this.audioClock.getCurrentTimeS() >= this.getEndTimeS()
    ) {
      this.startTimeS = this.getEndTimeS();
      this.offsetS = 0;
      this.index += 1;
    }
  }
}
