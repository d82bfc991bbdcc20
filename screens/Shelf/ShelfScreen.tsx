import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';

export function ShelfScreen(): ReactElement {
  return <Screen header={<TabHeader title="Shelf" />} />;
}
