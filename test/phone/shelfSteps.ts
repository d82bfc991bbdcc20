import { fireEvent, screen } from '@testing-library/react-native';
import { storePlaylist } from '../sync/serverPlaylists';
import {
  advanceTime,
  pressButton,
  renderAppAtPath,
  signInDevice,
} from './renderApp';

const SHEET_DISMISSAL_MS = 200;

/** Launches on the Shelf of an account that has a playlist for each of `titles`. */
export async function openShelf(titles: string[]) {
  const services = await signInDevice();
  for (const title of titles) {
    await storePlaylist(services.api, title, { durationS: 600 });
  }
  return renderAppAtPath('shelf', services);
}

export function getPlaylistRows() {
  return screen.queryAllByLabelText(/, \w+ playlist, /);
}

export function getPlaylistTitles() {
  return getPlaylistRows().map(
    row => row.props.accessibilityLabel.split(', ')[0],
  );
}

/** Long-presses the first playlist and chooses an action. */
export async function chooseMenuAction(label: string) {
  fireEvent(getPlaylistRows()[0], 'longPress');
  await pressButton(label);
  await advanceTime(SHEET_DISMISSAL_MS);
}
