import { createSegments } from '../../test/factories/generation';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createPublicPlaylist } from './resolveTracks';

describe('createPublicPlaylist', () => {
  it("removes a track's reason", () => {
    const track = createTrack({
      reason: { type: 'similarArtist', name: 'Kite Season' },
    });

    const { tracks } = createPublicPlaylist(
      createPlaylist({ tracks: [track] }),
      new Map(),
      new Set(),
    );

    expect(tracks[0].reason).toBeNull();
  });

  it("removes a segment's cue note", () => {
    const playlist = createPlaylist({
      segments: createSegments([
        { durationS: 600, bpm: 170, cueNote: 'Mind the knee' },
      ]),
    });

    const { segments } = createPublicPlaylist(playlist, new Map(), new Set());

    expect(segments[0].cueNote).toBeUndefined();
  });
});
