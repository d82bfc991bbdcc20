import { translateExportifyHeaders } from './translateExportifyHeaders';

const HEADERS = 'uri,,,,,,,,,,,,,,,,isrc,,,,energía,,,,,,,,,tempo,compás'.split(
  ',',
);

describe('translateExportifyHeaders', () => {
  it('locates the features when a user has added a column', () => {
    const headers = translateExportifyHeaders([...HEADERS, 'notas']);

    expect(headers.indexOf('energy')).toBe(HEADERS.indexOf('energía'));
  });

  it('returns no headers for another table', () => {
    expect(translateExportifyHeaders(['title', 'artist', 'tempo'])).toEqual([]);
  });
});
