import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/IconButton';
import { formatTuning } from '../../domain/format/tuningText';
import { useStores } from '../../stores/StoresContext';
import { Caption } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';

export function TuningSummary({ onPress }: { onPress(): void }): ReactElement {
  const summary = useStore(useStores().build, state =>
    formatTuning(state.settings.tuning),
  );
  return (
    <Container aria-label={`Tuning: ${summary}`} onPress={onPress}>
      <Icon name="tune-variant" color="textSecondary" size={SIZES.iconSmall} />
      <Caption $grow>{summary}</Caption>
    </Container>
  );
}

const Container = styled(TouchTarget)`
  flex-direction: row;
  gap: ${SPACING.sm}px;
  margin: -${SPACING.sm}px 0;
`;
