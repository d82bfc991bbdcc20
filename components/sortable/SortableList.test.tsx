import { act, render, screen } from '@testing-library/react-native';
import { createRef, useContext } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { ServicesContext } from '../../services/ServicesContext';
import { DARK_THEME } from '../../theme/themes';
import { DragStoreContext } from './dragStore';
import { SortableList } from './SortableList';

/** In FlashList's Jest set-up, every row has this height. */
const ROW_HEIGHT = 100;
const FRAME_DURATION_MS = 16;

const playHaptic = jest.fn();
const onMove = jest.fn();
const listRef = createRef();
let dragState;

/** Exposes the calls that a SortHandle's gesture makes. */
function TestRow() {
  dragState = useContext(DragStoreContext).getState();
  return null;
}

function createList(keys) {
  return (
    <ServicesContext value={{ playHaptic }}>
      <ThemeProvider theme={DARK_THEME}>
        <SortableList
          ref={listRef}
          items={keys.map(key => ({ key, type: 'row' }))}
          renderItem={() => <TestRow />}
          onMove={onMove}
        />
      </ThemeProvider>
    </ServicesContext>
  );
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

async function dropRow() {
  act(() => dragState.dropRow());
  await finishAnimations();
}

describe('a drag of the first row past two others', () => {
  beforeEach(async () => {
    playHaptic.mockClear();
    onMove.mockClear();
    render(createList(['a', 'b', 'c', 'd']));
    await finishAnimations();
    act(() => dragState.startDrag(0));
    dragState.translationY.set(2 * ROW_HEIGHT);
    await finishAnimations();
  });

  it('plays a haptic at its start and at the new index', () => {
    expect(playHaptic.mock.calls).toEqual([['impact'], ['selection']]);
  });

  it('reports both indexes on the drop', async () => {
    await dropRow();

    expect(onMove.mock.calls).toEqual([[0, 2]]);
  });

  it('continues when the items are replaced in the same order', async () => {
    screen.rerender(createList(['a', 'b', 'c', 'd']));

    await dropRow();

    expect(onMove).toHaveBeenCalled();
  });

  it('is cancelled when the order changes', async () => {
    screen.rerender(createList(['b', 'a', 'c', 'd']));

    await dropRow();

    expect(onMove).not.toHaveBeenCalled();
  });
});

describe('auto-scroll before the next scroll event arrives', () => {
  const OUTSIDE_VIEWPORT_DISTANCE = 5000;
  let scrollToOffset;

  async function getOffsetAfterFrame() {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
    return scrollToOffset.mock.lastCall[0].offset;
  }

  beforeEach(async () => {
    render(createList(['a', 'b', 'c', 'd']));
    await finishAnimations();
    act(() => dragState.startDrag(0));
    dragState.translationY.set(OUTSIDE_VIEWPORT_DISTANCE);
    scrollToOffset = jest.spyOn(listRef.current, 'scrollToOffset');
  });

  it('advances in every frame', async () => {
    const firstOffset = await getOffsetAfterFrame();

    expect(await getOffsetAfterFrame()).toBeGreaterThan(firstOffset);
  });

  it('reverses from the reported offset', async () => {
    const firstOffset = await getOffsetAfterFrame();

    dragState.translationY.set(-OUTSIDE_VIEWPORT_DISTANCE);

    expect(await getOffsetAfterFrame()).toBe(-firstOffset);
  });
});
