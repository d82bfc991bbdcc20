import { screen } from '@testing-library/react-native';
import { parseTrackLabel, TRACK_LABEL_PATTERN } from '../trackLabel';
import { advanceTime } from './renderApp';

/** Returns the rows of Playlist Detail, once all that fit in three screens have mounted. */
export async function getTrackRows() {
  let rowCount = 0;
  let rows = await screen.findAllByLabelText(TRACK_LABEL_PATTERN);
  while (rows.length > rowCount) {
    rowCount = rows.length;
    await advanceTime(50);
    rows = screen.getAllByLabelText(TRACK_LABEL_PATTERN);
  }
  return rows;
}

export async function getTracks() {
  return (await getTrackRows()).map(row =>
    parseTrackLabel(row.props.accessibilityLabel ?? row.props['aria-label']),
  );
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
