import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { selectIsActive } from '../../stores/player/PlaybackState';
import { useStores } from '../../stores/StoresContext';
import { Row } from '../../theme/layout';
import { RADII, SIZES } from '../../theme/themes';
import { LikeButton, NeverButton, useRatableTrack } from './RatingButtons';

/** Larger than other controls, because they are pressed while running. */
const BUTTON_SIZE = 72;

export function TransportControls({
  hasRatings = false,
}: {
  hasRatings?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const listen = useStore(useStores().player.listen);
  const isActive = selectIsActive(listen);
  const isLoading = listen.status === 'loading';
  const track = useRatableTrack();
  const canRate = hasRatings && track !== null;
  const itemCount = listen.item?.track
    ? listen.queue.length
    : listen.sections.length;
  return (
    <Row $justify={canRate ? 'space-between' : 'space-evenly'}>
      {canRate && <NeverButton track={track} />}
      <RoundButton aria-label="Previous" onPress={listen.skipToPrevious}>
        <Icon name="skip-previous" size={SIZES.iconMedium} />
      </RoundButton>
      <PlayButton
        aria-label={isActive ? 'Pause' : 'Play'}
        aria-busy={isLoading}
        onPress={isActive ? listen.pausePlayback : listen.resumePlayback}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden size="large" color={colors.onAccent} />
        ) : (
          <Icon
            name={isActive ? 'pause' : 'play'}
            color="onAccent"
            size={SIZES.iconMedium}
          />
        )}
      </PlayButton>
      <RoundButton
        aria-label="Next"
        disabled={itemCount === 1}
        onPress={listen.skipToNext}
      >
        <Icon name="skip-next" size={SIZES.iconMedium} />
      </RoundButton>
      {canRate && <LikeButton track={track} />}
    </Row>
  );
}

const RoundButton = styled(TouchTarget)`
  flex-shrink: 1;
  width: ${BUTTON_SIZE}px;
  height: ${BUTTON_SIZE}px;
  border-radius: ${RADII.round}px;
`;

const PlayButton = styled(RoundButton)`
  flex-shrink: 0;
  background-color: ${({ theme }) => theme.colors.accent};
`;
