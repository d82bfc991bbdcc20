import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps, SignInPurpose } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import {
  readPendingCode,
  removePendingCode,
  writePendingCode,
  type CodeRecipient,
} from '../../stores/pendingCode';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { useStores } from '../../stores/StoresContext';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { AccountSwitchNotice } from './AccountSwitchNotice';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

const DEFAULT_TEXT = {
  title: 'Sign in to Instep',
  message:
    "Keep your playlists on every device. It's free, and there is no password.",
  submitLabel: 'Sign in',
};

const TEXT_BY_PURPOSE: Record<SignInPurpose, Partial<typeof DEFAULT_TEXT>> = {
  save: { title: 'Sign in to save it', submitLabel: 'Sign in and save' },
  share: { title: 'Sign in to share it', submitLabel: 'Sign in and share' },
  upload: {
    title: 'Sign in to keep your music',
    submitLabel: 'Sign in and continue',
  },
  deleteAccount: {
    title: 'Sign in to delete your account',
    message:
      'Your sign-in has expired. The account is deleted as soon as you sign in to it again.',
    submitLabel: 'Sign in and delete',
  },
};

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { session } = useStores();
  const { keyValueStore } = useServices();
  const { isShort } = useLayoutSize();
  const isSignedIn = useStore(session, selectIsSignedIn);
  const [expiredEmail] = useState(session.getState().user?.email);
  const [pendingCode, setPendingCode] = useState(() =>
    readPendingCode(keyValueStore),
  );
  const [email, setEmail] = useState(
    pendingCode?.recipient.email ?? expiredEmail ?? '',
  );
  const maySwitchAccount =
    expiredEmail !== undefined && expiredEmail !== pendingCode?.recipient.email;
  const purpose = route.params?.purpose;
  const { title, message, submitLabel } = {
    ...DEFAULT_TEXT,
    ...(purpose && TEXT_BY_PURPOSE[purpose]),
  };

  function showCodeStep(recipient: CodeRecipient): void {
    const previousRoutes = navigation.getState().routes.slice(0, -1);
    const sentCode = { recipient, sentAtMs: Date.now(), previousRoutes };
    writePendingCode(keyValueStore, sentCode);
    setPendingCode(sentCode);
  }

  function showEmailStep(): void {
    removePendingCode(keyValueStore);
    setPendingCode(null);
  }

  usePreventRemove(pendingCode !== null && !isSignedIn, showEmailStep);
  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  return (
    <Screen header={<StackHeader dismissal={pendingCode ? 'back' : 'close'} />}>
      {!isShort && <Logo size={SIZES.coverLarge} />}
      {pendingCode ? (
        <CodeStep
          pendingCode={pendingCode}
          submitLabel={maySwitchAccount ? 'Switch account' : submitLabel}
          onCodeSent={showCodeStep}
          onChangeEmail={showEmailStep}
        />
      ) : (
        <EmailStep
          title={title}
          message={message}
          email={email}
          onChangeEmail={setEmail}
          onCodeSent={showCodeStep}
        />
      )}
      {maySwitchAccount && <AccountSwitchNotice email={expiredEmail} />}
    </Screen>
  );
}
