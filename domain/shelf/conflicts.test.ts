import { MAX_TITLE_LENGTH } from '../../model/playlist';
import { createPlaylist } from '../../test/factories/playlist';
import { getCopyTitle, listConflicts } from './conflicts';

it('lists no conflict for the copy of a deleted playlist', () => {
  const copy = createPlaylist({ conflictOfId: createPlaylist().id });

  expect(listConflicts({ [copy.id]: copy })).toEqual([]);
});

it('marks a copy with the same title, within the title limit', () => {
  const playlist = createPlaylist({ title: 'x'.repeat(MAX_TITLE_LENGTH) });

  expect(getCopyTitle({ latest: playlist, copy: playlist })).toMatch(
    /^x{113} \(copy\)$/,
  );
});

it('does not split a surrogate pair at the title limit', () => {
  const playlist = createPlaylist({ title: `${'x'.repeat(112)}🎵🎵` });

  expect(getCopyTitle({ latest: playlist, copy: playlist })).toBe(
    `${'x'.repeat(112)}🎵 (copy)`,
  );
});
