import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { useStores } from '../../stores/StoresContext';
import type { TuningSectionProps } from './TuningSectionProps';

export function FilterSwitches({
  tuning,
  onChange,
}: TuningSectionProps): ReactElement {
  const isSignedIn = useStore(useStores().session, selectIsSignedIn);
  return (
    <ListCard>
      <SwitchRow
        label="Hide explicit songs"
        value={tuning.hideExplicit}
        onChange={hideExplicit => onChange({ hideExplicit })}
      />
      <SwitchRow
        label="Allow half and double time"
        detail="An 80 BPM song also fits 160."
        value={tuning.allowHalfAndDouble}
        onChange={allowHalfAndDouble => onChange({ allowHalfAndDouble })}
      />
      {(isSignedIn || tuning.privateSongsOnly) && (
        <SwitchRow
          label="My music only"
          detail="Use only the songs you uploaded."
          value={tuning.privateSongsOnly}
          onChange={privateSongsOnly => onChange({ privateSongsOnly })}
        />
      )}
    </ListCard>
  );
}
