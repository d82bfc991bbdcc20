import { parseVideoTitle } from './parseVideoTitle';

const SONG = { title: 'First Light', artist: 'Harbour Lines' };

describe('parseVideoTitle', () => {
  it.each([
    ['First Light', 'Harbour Lines - Topic'],
    [
      'Harbour Lines - First Light (Official Music Video) [HD]',
      'HarbourLinesVEVO',
    ],
    ['First Light (Official Audio)', 'Harbour Lines'],
  ])('reads "%s" on the channel %s', (videoTitle, channelTitle) => {
    expect(parseVideoTitle(videoTitle, channelTitle)).toMatchObject({
      title: SONG.title,
      artist: SONG.artist,
    });
  });

  it('keeps a version qualifier', () => {
    expect(
      parseVideoTitle('Harbour Lines - First Light (Live)', 'Fan').title,
    ).toBe('First Light (Live)');
  });
});
