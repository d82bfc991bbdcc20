import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useRequireSignIn } from './useRequireSignIn';

export function ExpiredSignInNotice(): ReactElement {
  const requireSignIn = useRequireSignIn();
  return (
    <Notice
      tone="warning"
      icon="account-clock-outline"
      message="Your sign-in has expired. Your changes are kept on this device."
      action={{ label: 'Sign in', onPress: requireSignIn }}
    />
  );
}
