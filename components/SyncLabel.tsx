import type { ReactElement } from 'react';
import type { SavedPlaylist } from '../model/playlist';
import type { ColorName } from '../theme/colors';
import { Row } from '../theme/layout';
import { Footnote, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { SIZES } from '../theme/themes';
import { Icon, type IconName } from './Icon';

interface SyncDescription {
  text: string;
  icon: IconName;
  color: ColorName;
}

export function describePlaylistSync({
  syncState,
  rejectionMessage,
  conflictOfId,
}: SavedPlaylist): SyncDescription {
  if (rejectionMessage !== null) {
    return { text: "Can't sync", icon: 'cloud-alert-outline', color: 'error' };
  }
  if (syncState === 'conflict') {
    return {
      text: conflictOfId ? 'Copy to compare' : 'Two versions',
      icon: 'call-split',
      color: 'warning',
    };
  }
  if (syncState !== 'synced') {
    return {
      text: 'Waiting to sync',
      icon: 'cloud-sync-outline',
      color: 'warning',
    };
  }
  // One device deleted the original while another edited it.
  return conflictOfId
    ? { text: 'Recovered edit', icon: 'history', color: 'textSecondary' }
    : { text: 'Synced', icon: 'cloud-check-outline', color: 'success' };
}

export function SyncLabel({
  playlist,
}: {
  playlist: SavedPlaylist;
}): ReactElement {
  const { text, icon, color } = describePlaylistSync(playlist);
  return (
    <Row $gap="xs">
      <Icon name={icon} color={color} size={SIZES.iconSmall} />
      <Footnote $color={color} maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
        {text}
      </Footnote>
    </Row>
  );
}
