import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createMmkvStore } from './mmkvStore';

jest.mock('react-native-fs', () => ({ LibraryDirectoryPath: '/Library' }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  ...jest.requireActual('react-native-mmkv'),
  createMMKV: jest.fn(),
}));

let documentsMmkv;
let libraryMmkv;

/** An iPhone on which version 0.1.0 stored one value. */
beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { createMMKV: createMemoryMmkv } =
    jest.requireActual('react-native-mmkv');
  documentsMmkv = createMemoryMmkv();
  libraryMmkv = createMemoryMmkv();
  documentsMmkv.set('draft', 'released');
  // The library's in-memory instance imports only buffers.
  libraryMmkv.importAllFrom = source => {
    source
      .getAllKeys()
      .forEach(key => libraryMmkv.set(key, source.getString(key)));
    return source.length;
  };
  jest
    .mocked(createMMKV)
    .mockImplementation(({ path }) => (path ? libraryMmkv : documentsMmkv));
});

it('moves the values out of Documents', () => {
  expect(createMmkvStore('instep').getString('draft')).toBe('released');
  expect(documentsMmkv.getAllKeys()).toEqual([]);
});

it('keeps a value that was written after the move', () => {
  createMmkvStore('instep').setString('draft', 'edited');

  expect(createMmkvStore('instep').getString('draft')).toBe('edited');
});

it('stays in Documents when the disk is too full for the move', () => {
  jest.spyOn(libraryMmkv, 'importAllFrom').mockReturnValue(0);

  expect(createMmkvStore('instep').getString('draft')).toBe('released');
});
