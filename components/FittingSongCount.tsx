import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCount } from '../domain/format/numbers';
import type { PlaylistTarget } from '../model/playlist';
import type { Tuning } from '../model/tuning';
import { useFittingSongCount } from '../stores/catalogQueries';
import { Caption, LARGE_TEXT_MAX_SCALE, Numeral } from '../theme/text';

interface FittingSongCountProps {
  target: PlaylistTarget | null;
  tuning: Tuning;
}

export function FittingSongCount({
  target,
  tuning,
}: FittingSongCountProps): ReactElement {
  const { data, isError } = useFittingSongCount(target, tuning);
  return (
    <Container accessible role="status" aria-live="polite">
      {data ? (
        <>
          <Numeral
            $size="small"
            $color={data.songCount === 0 ? 'warning' : 'textPrimary'}
          >
            {data.isCapped
              ? `${data.songCount.toLocaleString('en')}+ songs`
              : formatCount(data.songCount, 'song')}
          </Numeral>
          <Caption maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
            {data.songCount === 1 ? 'fits' : 'fit'} this tuning
          </Caption>
        </>
      ) : (
        <Caption maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {isError ? "Can't count songs" : 'Counting songs…'}
        </Caption>
      )}
    </Container>
  );
}

const Container = styled.View`
  width: 40%;
`;
