import { setCurve, setEndBpm } from './shapeEdits';

const rise = { curve: 'rise', startBpm: 120, endBpm: 160 };
const fade = { curve: 'fade', startBpm: 160, endBpm: 120 };

describe('setCurve', () => {
  it('starts a fade at the higher tempo', () => {
    expect(setCurve(rise, 'fade')).toEqual(fade);
  });

  it('starts a bell at the lower tempo', () => {
    expect(setCurve(fade, 'bell')).toEqual({ ...rise, curve: 'bell' });
  });
});

describe('setEndBpm', () => {
  it('keeps the other end while the direction holds', () => {
    expect(setEndBpm(rise, 'startBpm', 130)).toEqual({
      ...rise,
      startBpm: 130,
    });
  });

  it("raises a rise's end above a new start", () => {
    expect(setEndBpm(rise, 'startBpm', 160).endBpm).toBe(161);
  });

  it("lowers a fade's end below a new start", () => {
    expect(setEndBpm(fade, 'startBpm', 100).endBpm).toBe(99);
  });
});
