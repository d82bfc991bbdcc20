/** A live, remix or karaoke version has another tempo, so no match is better than a doubtful one. */
import type { Song } from '../../model/song';
import { deriveArtistId } from '../song/deriveSongIdentity';
import { normalizeText } from '../song/normalizeText';
import { parseTitle } from '../song/parseTitle';
import { listArtistNames, removeQualifiers } from './songNames';

/** Releases of one recording differ by this much in their leading and trailing silence. */
const SAME_RECORDING_TOLERANCE_S = 2;
/** Allows another fade-out. A larger difference is often a re-recording that the title does not label. */
const SAME_TITLE_TOLERANCE_S = 4;
/** A larger difference means that one side has the wrong ISRC. */
const SAME_ISRC_TOLERANCE_S = 10;
/** Albums whose tracks often lack the qualifier in their own titles. */
const OTHER_VERSION_ALBUM =
  /\b(?:live (?:at|in|from)|unplugged|karaoke|instrumentals|in concert|ao vivo|en vivo)\b|[([]live\b|\s-\slive\b/i;
/** A subtitle with one of these words names another recording. */
const OTHER_VERSION_SUBTITLE =
  /\b(?:live|flip|arr|piano|part|pt|reprise|session|cappella|acapella)\b/;

export interface LocalSong extends Pick<
  Song,
  'title' | 'artist' | 'isrc' | 'durationS'
> {
  explicit?: boolean;
}

/** A song in a streaming service's catalogue. */
export interface RemoteSong {
  id: string;
  title: string;
  artist: string;
  durationS: number;
  album?: string;
  explicit?: boolean;
  /** True for a YouTube upload that is not the label's audio track. */
  isVideo?: boolean;
}

/** Selects among songs that share the ISRC of `song`. Their names may be in another language. */
export function selectIsrcMatch(
  song: LocalSong,
  candidates: RemoteSong[],
): RemoteSong | null {
  const { version } = parseTitle(song.title);
  return selectBestCandidate(
    song,
    candidates.filter(
      candidate =>
        parseTitle(candidate.title).version === version &&
        getDurationErrorS(song, candidate) <= SAME_ISRC_TOLERANCE_S,
    ),
  );
}

/** Selects among the results of a text search, by artist, title, version and duration. */
export function selectMatch(
  song: LocalSong,
  candidates: RemoteSong[],
): RemoteSong | null {
  return selectBestCandidate(
    song,
    candidates.filter(
      candidate =>
        isSameRecording(song, candidate) && hasSameArtist(song, candidate),
    ),
  );
}

function isSameRecording(song: LocalSong, candidate: RemoteSong): boolean {
  const durationErrorS = getDurationErrorS(song, candidate);
  if (durationErrorS > SAME_TITLE_TOLERANCE_S) {
    return false;
  }
  const expected = parseTitle(song.title);
  const actual = parseTitle(candidate.title);
  if (expected.versionLabel !== actual.versionLabel) {
    return false;
  }
  const hasSameTitle =
    removeSpaces(expected.baseTitle) === removeSpaces(actual.baseTitle);
  const hasSameDuration =
    song.durationS !== null && durationErrorS <= SAME_RECORDING_TOLERANCE_S;

  if (candidate.isVideo || OTHER_VERSION_ALBUM.test(candidate.album ?? '')) {
    return hasSameTitle && hasSameDuration;
  }
  if (hasSameTitle) {
    return true;
  }
  return (
    hasSameDuration &&
    (addsSubtitle(song.title, candidate.title) ||
      addsSubtitle(candidate.title, song.title))
  );
}

/** True for "Escape (The Piña Colada Song)" and the `shortTitle` "Escape". */
function addsSubtitle(longTitle: string, shortTitle: string): boolean {
  const name = normalizeText(removeQualifiers(longTitle));
  const subtitle = parseTitle(longTitle).baseTitle.replace(name, '');
  return (
    name === parseTitle(shortTitle).baseTitle &&
    !OTHER_VERSION_SUBTITLE.test(subtitle)
  );
}

/** Services order the artists of a collaboration differently, so any credited artist may come first. */
function hasSameArtist(song: LocalSong, candidate: RemoteSong): boolean {
  return listArtistIds(song.artist).includes(
    listArtistIds(candidate.artist)[0],
  );
}

/** Prefers an audio track, then a clean edit of a clean song, then the nearest duration. */
function selectBestCandidate(
  song: LocalSong,
  candidates: RemoteSong[],
): RemoteSong | null {
  const rankings = candidates.map(candidate => ({
    candidate,
    videoRank: candidate.isVideo ? 1 : 0,
    explicitRank: song.explicit === false && candidate.explicit ? 1 : 0,
    durationErrorS: Math.round(getDurationErrorS(song, candidate)),
  }));
  rankings.sort(
    (first, second) =>
      first.videoRank - second.videoRank ||
      first.explicitRank - second.explicitRank ||
      first.durationErrorS - second.durationErrorS,
  );
  return rankings[0]?.candidate ?? null;
}

function getDurationErrorS(
  { durationS }: LocalSong,
  candidate: RemoteSong,
): number {
  return durationS === null ? 0 : Math.abs(durationS - candidate.durationS);
}

function listArtistIds(credit: string): string[] {
  return listArtistNames(credit).map(name =>
    removeSpaces(deriveArtistId(name)),
  );
}

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}
