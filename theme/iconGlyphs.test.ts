import libraryGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { ICON_GLYPHS } from './iconGlyphs';

describe('ICON_GLYPHS', () => {
  it("has the code point of each icon in the library's font", () => {
    expect(libraryGlyphs).toMatchObject(ICON_GLYPHS);
  });
});
