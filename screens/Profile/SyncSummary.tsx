import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import type { StatusDescription } from '../../components/StatusLabel';
import { formatCount } from '../../domain/format/numbers';
import { useStores } from '../../stores/StoresContext';
import type { SyncStoreState } from '../../stores/sync/syncStore';
import { Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { SIZES } from '../../theme/themes';

export function SyncSummary(): ReactElement {
  const { icon, color, text } = describeSyncState(useStore(useStores().sync));
  return (
    <Row $gap="xs">
      <Icon name={icon} color={color} size={SIZES.iconSmall} />
      <Caption $color={color}>{text}</Caption>
    </Row>
  );
}

function describeSyncState({
  status,
  pendingCount,
}: SyncStoreState): StatusDescription {
  if (status === 'syncing') {
    return {
      icon: 'cloud-sync-outline',
      color: 'textSecondary',
      text: 'Syncing…',
    };
  }
  if (pendingCount > 0) {
    return {
      icon: 'cloud-clock-outline',
      color: 'warning',
      text: `${formatCount(pendingCount, 'change')} waiting to sync`,
    };
  }
  if (status === 'idle') {
    return {
      icon: 'cloud-check-outline',
      color: 'success',
      text: 'All synced',
    };
  }
  return {
    icon: 'cloud-off-outline',
    color: 'warning',
    text: status === 'offline' ? 'Offline' : "Can't sync right now",
  };
}
