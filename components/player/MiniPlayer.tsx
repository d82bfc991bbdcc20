import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { describeItem } from '../../domain/playback/describeItem';
import { selectIsActive } from '../../stores/player/PlaybackState';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Body, Caption, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { RADII, SIZES, SPACING } from '../../theme/themes';
import { BottomBar } from '../BottomBar';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { ItemCover } from './ItemCover';

const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
};

/** The bar above the tabs. It renders nothing unless Listen has a current item. */
export function MiniPlayer({
  onOpen,
}: {
  onOpen(): void;
}): ReactElement | null {
  const listen = useStore(useStores().player.listen);
  const { item } = listen;
  if (!item || !listen.playlist) {
    return null;
  }
  const { title, artist } = describeItem(item, listen.playlist, listen.mode);
  const isActive = selectIsActive(listen);
  return (
    <Container>
      <Panel>
        <Row>
          <OpenButton aria-label={`Open player: ${title}`} onPress={onOpen}>
            <ItemCover item={item} size={SIZES.coverSmall} />
            <Column $grow>
              <Body $weight="medium" {...TEXT_PROPS}>
                {title}
              </Body>
              <Row>
                <Caption {...TEXT_PROPS}>
                  {listen.section?.segment ? listen.section.title : artist}
                </Caption>
                <Tempo {...TEXT_PROPS}>
                  {`\u00a0· ${Math.round(listen.bpm)} BPM`}
                </Tempo>
              </Row>
            </Column>
          </OpenButton>
          {!isActive && (
            <IconButton
              icon="close"
              label="Close player"
              color="textSecondary"
              onPress={listen.stopPlayback}
            />
          )}
          <IconButton
            icon={isActive ? 'pause' : 'play'}
            label={isActive ? 'Pause' : 'Play'}
            onPress={isActive ? listen.pausePlayback : listen.resumePlayback}
          />
        </Row>
        <ProgressLine durationS={listen.durationS} />
      </Panel>
    </Container>
  );
}

function ProgressLine({ durationS }: { durationS: number }): ReactElement {
  const percent = useStore(useStores().player.progress, ({ positionS }) =>
    Math.round((100 * positionS) / durationS),
  );
  return <Line style={{ width: `${percent}%` }} />;
}

const Container = styled(BottomBar)`
  align-self: center;
  width: 100%;
  max-width: ${SIZES.oneColumnMaxWidth}px;
  padding: 0 ${SPACING.lg}px ${SPACING.sm}px;
`;

const Panel = styled.View`
  overflow: hidden;
  padding-right: ${SPACING.xs}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;

const OpenButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.md}px;
  padding: ${SPACING.sm}px;
`;

const Tempo = styled(Caption)`
  flex-shrink: 0;
`;

const Line = styled.View`
  position: absolute;
  bottom: 0;
  height: ${SIZES.border}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
