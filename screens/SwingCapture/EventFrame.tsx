import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import {
  findEventFrameIndex,
  moveSwingEvent,
  type SwingEvent,
} from '../../domain/golf/capture/moveSwingEvent';
import type { CapturedSwing } from '../../domain/golf/capture/SwingRecorder';
import { encodeFrameUri } from '../../domain/golf/video/encodeFrameUri';
import { Column, Row } from '../../theme/layout';
import { Footnote, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { RADII, SPACING } from '../../theme/themes';

const STEPS = [
  { frameOffset: -1, icon: 'chevron-left', direction: 'earlier' },
  { frameOffset: 1, icon: 'chevron-right', direction: 'later' },
] as const;

interface EventFrameProps {
  swing: CapturedSwing;
  event: SwingEvent;
  name: string;
  onChange(swing: CapturedSwing): void;
}

/** The video frame of one event, with buttons that move the event by a frame. */
export function EventFrame({
  swing,
  event,
  name,
  onChange,
}: EventFrameProps): ReactElement {
  const frame = swing.frames[findEventFrameIndex(swing, event)];
  const source = useMemo(() => ({ uri: encodeFrameUri(frame) }), [frame]);
  return (
    <Column $grow>
      <Footnote
        aria-hidden
        $align="center"
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      >
        {name}
      </Footnote>
      <FrameImage
        accessible
        aria-label={`${name} frame`}
        fadeDuration={0}
        source={source}
      />
      <Row $justify="center">
        {STEPS.map(({ frameOffset, icon, direction }) => {
          const movedSwing = moveSwingEvent(swing, event, frameOffset);
          return (
            <IconButton
              key={direction}
              icon={icon}
              color="accent"
              label={`${name} one frame ${direction}`}
              disabled={!movedSwing}
              onPress={() => movedSwing && onChange(movedSwing)}
            />
          );
        })}
      </Row>
    </Column>
  );
}

const FrameImage = styled.Image`
  width: 100%;
  aspect-ratio: 1;
  margin-top: ${SPACING.xs}px;
  border-radius: ${RADII.control}px;
`;
