import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ProfileScreen(): ReactElement {
  return <Screen header={<TabHeader title="Profile" />} />;
}
