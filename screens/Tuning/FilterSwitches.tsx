import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { useStores } from '../../stores/StoresContext';
import type { TuningSectionProps } from './TuningSectionProps';

export const FilterSwitches = memo(function FilterSwitchesView({
  hideExplicit,
  allowHalfAndDouble,
  privateSongsOnly,
  onChange,
}: TuningSectionProps<
  'hideExplicit' | 'allowHalfAndDouble' | 'privateSongsOnly'
>): ReactElement {
  const isSignedIn = useStore(useStores().session, selectIsSignedIn);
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
      {(isSignedIn || privateSongsOnly) && (
        <SwitchRow
          label="My music only"
          detail="Use only the songs you uploaded."
          value={privateSongsOnly}
          onChange={value => onChange({ privateSongsOnly: value })}
        />
      )}
    </ListCard>
  );
});
