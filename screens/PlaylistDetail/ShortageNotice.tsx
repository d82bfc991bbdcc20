import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { TextButtonProps } from '../../components/TextButton';
import { formatCount } from '../../domain/format/numbers';
import {
  describeShortageAction,
  describeShortageCause,
  describeShortfall,
} from '../../domain/format/shortageText';
import type { Restriction } from '../../domain/playlist/diagnoseShortage';
import { usesOwnMusic } from '../../domain/playlist/musicSource';
import type { Playlist } from '../../model/playlist';
import { MAX_TOLERANCE_BPM } from '../../model/tuning';
import type { Navigation } from '../../navigation/routes';
import { useShortageDiagnosis } from '../../stores/useShortageDiagnosis';

interface ShortageNoticeProps {
  playlist: Playlist;
  isFilling: boolean;
  onFill(liftedRestrictions: Restriction[]): void;
}

/** Says that generation ran out of songs. Once the cause is known, the button removes it. */
export function ShortageNotice({
  playlist,
  isFilling,
  onFill,
}: ShortageNoticeProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { data: diagnosis } = useShortageDiagnosis(playlist);
  const { tracks, tuning } = playlist;
  const countText =
    tracks.length === 0
      ? 'No songs found'
      : `Only ${formatCount(tracks.length, 'song')} found`;
  const shortfallText = `Even at ±${MAX_TOLERANCE_BPM} BPM, this is ${describeShortfall(playlist)}`;

  function createAction(): TextButtonProps {
    if (diagnosis === undefined) {
      return {
        label: 'Change tuning',
        onPress: () =>
          navigation.navigate('Tuning', { playlistId: playlist.id }),
      };
    }
    if (diagnosis === null && tuning.deviceSongsOnly) {
      return {
        label: 'Open My music',
        onPress: () => navigation.navigate('MyMusic'),
      };
    }
    if (diagnosis === null) {
      return {
        label: 'Try another tempo',
        onPress: () => navigation.popTo('Tabs', { screen: 'Build' }),
      };
    }
    if (diagnosis.isCausedByBlocks) {
      return {
        label: 'Review blocks',
        onPress: () => navigation.navigate('Taste', { list: 'blocked' }),
      };
    }
    return {
      label: describeShortageAction(diagnosis),
      disabled: isFilling,
      onPress: () => onFill(diagnosis.restrictions),
    };
  }

  return (
    <Notice
      tone="warning"
      message={
        usesOwnMusic(tuning)
          ? `${countText} in your music`
          : `${countText}; widen genres`
      }
      detail={
        diagnosis === undefined
          ? shortfallText
          : `${shortfallText} ${describeShortageCause(playlist, diagnosis)}`
      }
      action={createAction()}
    />
  );
}
