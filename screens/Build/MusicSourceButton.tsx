import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { useMusicSourceChoices } from '../../components/useMusicSourceChoices';
import {
  getMusicSource,
  type MusicSource,
} from '../../domain/playlist/musicSource';
import { useStores } from '../../stores/StoresContext';
import { Caption, LARGE_TEXT_MAX_SCALE } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { useSelectDeviceMusic } from './useSelectDeviceMusic';
import { useSelectMusicSource } from './useSelectMusicSource';

const SOURCE_TEXTS: Record<MusicSource, string> = {
  catalog: 'from the catalogue',
  device: 'from this device',
  liked: 'from liked songs',
  uploads: 'from my uploads',
};

/** Continues the title "Build" with the music source, and opens a sheet that changes it. */
export function MusicSourceButton(): ReactElement {
  const selectDeviceMusic = useSelectDeviceMusic();
  const selectSource = useSelectMusicSource();
  const source = useStore(useStores().build, state =>
    getMusicSource(state.settings.tuning),
  );
  const choices = useMusicSourceChoices(source);
  const [isOpen, setIsOpen] = useState(false);

  function changeSource(nextSource: MusicSource): void {
    if (nextSource === 'device') {
      selectDeviceMusic();
    } else {
      selectSource(nextSource, []);
    }
  }

  return (
    <>
      <Container
        aria-label={`Music ${SOURCE_TEXTS[source]}`}
        onPress={() => setIsOpen(true)}
      >
        <Caption $weight="medium" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {SOURCE_TEXTS[source]}
        </Caption>
        <Icon name="chevron-down" color="accent" size={SIZES.iconSmall} />
      </Container>
      {isOpen && (
        <ChoiceSheet
          title="Music from"
          choices={choices}
          value={source}
          onChange={changeSource}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** It takes one line in the header. Its touch target extends mostly upwards, away from the mode switch. */
const Container = styled(TouchTarget)`
  flex-direction: row;
  max-width: 100%;
  margin: -${SPACING.xl}px 0 -${SPACING.sm}px;
  padding: ${SPACING.lg + SPACING.xs}px 0 ${SPACING.sm}px;
`;
