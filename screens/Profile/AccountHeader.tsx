import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { NameSheet } from '../../components/NameSheet';
import { profileSchema } from '../../model/user';
import { useStores } from '../../stores/StoresContext';
import { Column, Row } from '../../theme/layout';
import { Caption, Heading, Numeral } from '../../theme/text';
import { RADII, SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { ExpiredSignInNotice } from '../SignIn/ExpiredSignInNotice';
import { SyncSummary } from './SyncSummary';

export function AccountHeader({ email }: { email: string }): ReactElement {
  const stores = useStores();
  const { hasLargeText } = useLayoutSize();
  const isExpired = useStore(stores.session, state => state.isExpired);
  const { value: profile, updateFields } = useStore(stores.profile);
  const [isEditingName, setIsEditingName] = useState(false);
  const name = profile.displayName || email.split('@')[0];
  const [initial] = Array.from(name.toUpperCase());

  return (
    <>
      <Row $gap="md">
        {!hasLargeText && (
          <Avatar aria-hidden>
            <Numeral $size="large" $color="accent">
              {initial}
            </Numeral>
          </Avatar>
        )}
        <Column $grow>
          <Heading numberOfLines={2}>{name}</Heading>
          <Caption numberOfLines={1}>{email}</Caption>
          <SyncSummary />
        </Column>
        <IconButton
          icon="pencil-outline"
          color="accent"
          label="Edit name"
          onPress={() => setIsEditingName(true)}
        />
      </Row>
      {isExpired && <ExpiredSignInNotice />}
      {isEditingName && (
        <NameSheet
          title="Your name"
          initialName={profile.displayName}
          schema={profileSchema.shape.displayName}
          onSave={displayName => updateFields({ displayName })}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}

const Avatar = styled.View`
  align-items: center;
  justify-content: center;
  width: ${SIZES.coverLarge}px;
  height: ${SIZES.coverLarge}px;
  border-width: ${SIZES.border}px;
  border-radius: ${RADII.round}px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;
