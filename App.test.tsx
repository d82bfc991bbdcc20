import { swingServices } from './native/golf/swingServices';
import { createTestServices } from './test/phone/createTestServices';
import { renderApp } from './test/phone/renderApp';

/** Metro's inline requires load a module when one of its exports is first read. This records those reads. */
function mockLibrary() {
  const readExports = [];
  return new Proxy(
    {},
    {
      get(_target, name) {
        if (name === 'readExports') {
          return readExports;
        }
        readExports.push(name);
        return jest.fn();
      },
    },
  );
}

jest.mock('fflate', () => mockLibrary());
jest.mock('fit-file-parser', () => mockLibrary());
jest.mock('jszip', () => mockLibrary());
jest.mock('saxen', () => mockLibrary());
jest.mock('react-native-vision-camera', () => mockLibrary());
jest.mock('react-native-sensors', () => ({}));
jest.mock('react-native-watch-connectivity', () => ({
  watchEvents: { on: jest.fn() },
}));
jest.mock('react-native-wear-connectivity', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));

it.each([
  'fflate',
  'fit-file-parser',
  'jszip',
  'saxen',
  'react-native-vision-camera',
])('starts without loading %s', async libraryName => {
  await renderApp({ ...createTestServices(), ...swingServices });

  expect(jest.requireMock(libraryName).readExports).toEqual([]);
});
