import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FittingSongCount } from '../../components/FittingSongCount';
import { Icon } from '../../components/Icon';
import { ListCard, ListRow, type ListRowProps } from '../../components/ListRow';
import {
  describeTuning,
  formatPopularity,
} from '../../domain/format/tuningText';
import type { PlaylistTarget } from '../../model/playlist';
import type { Tuning } from '../../model/tuning';
import { useStores } from '../../stores/StoresContext';
import { Card, Row } from '../../theme/layout';
import { SIZES } from '../../theme/themes';

interface TuningOverviewProps {
  target: PlaylistTarget | null;
  onPress(): void;
}

/** The number of fitting songs above each tuning setting, for a tablet's second column. */
export function TuningOverview({
  target,
  onPress,
}: TuningOverviewProps): ReactElement {
  const tuning = useStore(useStores().build, state => state.settings.tuning);
  return (
    <>
      <Card $padding="md">
        <Row $gap="md">
          <Icon
            name="music-box-multiple-outline"
            color="accent"
            size={SIZES.iconMedium}
          />
          <FittingSongCount target={target} tuning={tuning} />
        </Row>
      </Card>
      <ListCard>
        {listSettings(tuning).map(setting => (
          <ListRow key={setting.label} {...setting} onPress={onPress} />
        ))}
      </ListCard>
    </>
  );
}

function listSettings(tuning: Tuning): Omit<ListRowProps, 'onPress'>[] {
  const texts = describeTuning(tuning);
  const filters = [texts.decades, texts.explicitSongs].filter(Boolean);
  return [
    { icon: 'music-note', label: 'Genres', value: texts.genres },
    {
      icon: 'account-music-outline',
      label: 'Artists',
      value: texts.artists || 'Anyone',
    },
    {
      icon: 'arrow-expand-horizontal',
      label: 'Tolerance',
      value: texts.tolerance,
    },
    {
      icon: 'waveform',
      label: 'Sounds like',
      value: texts.seeds || 'No seed songs',
    },
    {
      icon: 'fire',
      label: 'Popularity',
      value: formatPopularity(tuning.popularity),
    },
    {
      icon: 'playlist-remove',
      label: 'Filters',
      value: filters.join(' · ') || 'None',
    },
  ];
}
