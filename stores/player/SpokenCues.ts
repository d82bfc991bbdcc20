import { formatSpokenCue } from '../../domain/playback/sectionText';
import type { Section } from '../../domain/playback/listSections';
import type { AudioPlayer, Cancel } from '../../services/AudioPlayer';

/** Lets the tone at the start of the section end first. */
const SPEECH_DELAY_S = 0.5;
/** Longer than the longest cue. The music returns then, even if the speech engine never reports an end. */
const SPEECH_TIMEOUT_S = 25;

/** Announces each section once, with the music ducked. */
export class SpokenCues {
  private announcedIndex: number | null = null;
  private cancellations: Cancel[] = [];

  constructor(private readonly audioPlayer: AudioPlayer) {}

  announceSection(section: Section, index: number): void {
    if (index === this.announcedIndex || section.type === 'step') {
      return;
    }
    this.announcedIndex = index;
    this.stopSpeech();
    const { audioPlayer } = this;
    const startTimeS = audioPlayer.getCurrentTimeS() + SPEECH_DELAY_S;
    this.cancellations = [
      audioPlayer.scheduleCallback(startTimeS, () =>
        this.startSpeech(formatSpokenCue(section)),
      ),
      audioPlayer.scheduleCallback(startTimeS + SPEECH_TIMEOUT_S, () =>
        this.stopSpeech(),
      ),
    ];
  }

  stopSpeech(): void {
    this.cancellations.splice(0).forEach(cancel => cancel());
  }

  private startSpeech(text: string): void {
    this.cancellations.push(
      this.audioPlayer.duckMusic(),
      this.audioPlayer.speakText(text, () => this.stopSpeech()),
    );
  }
}
