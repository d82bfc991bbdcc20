import { fireEvent, screen } from '@testing-library/react-native';
import { parseTrackLabel, TRACK_LABEL_PATTERN } from '../trackLabel';
import { advanceTime } from './renderApp';

/** In FlashList's Jest set-up, every row has this height, and the viewport holds nine rows. */
const ROW_HEIGHT = 100;

/** A recycled row keeps its position in the tree, so only its cell has the list index. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Returns the mounted rows of Playlist Detail, from top to bottom. */
export async function getTrackRows() {
  const rows = await screen.findAllByLabelText(TRACK_LABEL_PATTERN);
  return rows.sort((first, second) => getRowIndex(first) - getRowIndex(second));
}

export async function scrollToRow(index: number) {
  const [row] = await getTrackRows();
  fireEvent.scroll(row, {
    nativeEvent: { contentOffset: { y: index * ROW_HEIGHT } },
  });
  await advanceTime(0);
}

/** Scrolls through Playlist Detail and back to its top, and returns every track. */
export async function getTracks() {
  const labels = [];
  let labelCount;
  do {
    labelCount = labels.length;
    await scrollToRow(Math.max(labelCount - 1, 0));
    for (const row of await getTrackRows()) {
      labels[getRowIndex(row)] =
        row.props.accessibilityLabel ?? row.props['aria-label'];
    }
  } while (labels.length > labelCount);
  await scrollToRow(0);
  // A section's heading leaves a hole.
  return labels.filter(Boolean).map(parseTrackLabel);
}

export async function getTrackTitles() {
  return (await getTracks()).map(({ title }) => title);
}

export async function getTrackTempos() {
  return (await getTracks()).map(({ bpm }) => bpm);
}

export async function getTotalDurationS() {
  return (await getTracks()).reduce(
    (totalS, { durationS }) => totalS + durationS,
    0,
  );
}
