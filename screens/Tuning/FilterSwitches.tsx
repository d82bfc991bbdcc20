import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { hasLikedSongs } from '../../domain/taste/UserTaste';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { useStores } from '../../stores/StoresContext';
import type { TuningSectionProps } from './TuningSectionProps';

export const FilterSwitches = memo(function FilterSwitchesView({
  hideExplicit,
  allowHalfAndDouble,
  keepArtistsApart,
  likedSongsOnly,
  privateSongsOnly,
  onChange,
}: TuningSectionProps<
  | 'hideExplicit'
  | 'allowHalfAndDouble'
  | 'keepArtistsApart'
  | 'likedSongsOnly'
  | 'privateSongsOnly'
>): ReactElement {
  const isSignedIn = useStore(useStores().session, selectIsSignedIn);
  const hasLikes = useStore(useStores().taste, hasLikedSongs);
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
      {(hasLikes || likedSongsOnly) && (
        <SwitchRow
          label="Liked songs only"
          detail="Use only songs you liked or imported."
          value={likedSongsOnly}
          onChange={value =>
            onChange({ likedSongsOnly: value, privateSongsOnly: false })
          }
        />
      )}
      {(isSignedIn || privateSongsOnly) && (
        <SwitchRow
          label="My music only"
          detail="Use only the songs you uploaded."
          value={privateSongsOnly}
          onChange={value =>
            onChange({ privateSongsOnly: value, likedSongsOnly: false })
          }
        />
      )}
    </ListCard>
  );
});
