import { memo, type ReactElement } from 'react';
import { ListCard } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import type { TuningSectionProps } from './TuningSectionProps';

export const FilterSwitches = memo(function FilterSwitchesView({
  hideExplicit,
  allowHalfAndDouble,
  keepArtistsApart,
  onChange,
}: TuningSectionProps<
  'hideExplicit' | 'allowHalfAndDouble' | 'keepArtistsApart'
>): ReactElement {
  return (
    <ListCard>
      <SwitchRow
        label="Hide explicit songs"
        value={hideExplicit}
        onChange={value => onChange({ hideExplicit: value })}
      />
      <SwitchRow
        label="Allow half and double time"
        detail="An 80 BPM song also fits 160."
        value={allowHalfAndDouble}
        onChange={value => onChange({ allowHalfAndDouble: value })}
      />
      <SwitchRow
        label="Space out each artist"
        detail="Three other songs before they return."
        value={keepArtistsApart}
        onChange={value => onChange({ keepArtistsApart: value })}
      />
    </ListCard>
  );
});
