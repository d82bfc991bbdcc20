import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Card, Column, Row } from '../../theme/layout';
import { Caption, Heading } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';

export function SignInCard({ onSignIn }: { onSignIn(): void }): ReactElement {
  const { hasLargeText } = useLayoutSize();
  return (
    <Card $gap="lg">
      <Row $gap="md">
        {!hasLargeText && <Logo size={SIZES.listRow} />}
        <Column $grow>
          <Heading>Keep your tempo</Heading>
          <Caption>
            Save playlists and find them on every device. It's free.
          </Caption>
        </Column>
      </Row>
      <Button variant="primary" label="Sign in" onPress={onSignIn} />
    </Card>
  );
}
