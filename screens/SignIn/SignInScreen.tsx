import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps, SignInPurpose } from '../../navigation/routes';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { useStores } from '../../stores/StoresContext';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { CodeStep, type CodeRecipient } from './CodeStep';
import { EmailStep } from './EmailStep';

const DEFAULT_TEXT = { title: 'Sign in to Instep', submitLabel: 'Sign in' };

const TEXT_BY_PURPOSE: Record<SignInPurpose, typeof DEFAULT_TEXT> = {
  save: { title: 'Sign in to save it', submitLabel: 'Sign in and save' },
  share: { title: 'Sign in to share it', submitLabel: 'Sign in and share' },
  upload: {
    title: 'Sign in to keep your music',
    submitLabel: 'Sign in and continue',
  },
};

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { session } = useStores();
  const { isShort } = useLayoutSize();
  const isSignedIn = useStore(session, selectIsSignedIn);
  const [email, setEmail] = useState(session.getState().user?.email ?? '');
  const [recipient, setRecipient] = useState<CodeRecipient | null>(null);
  const purpose = route.params?.purpose;
  const { title, submitLabel } =
    (purpose && TEXT_BY_PURPOSE[purpose]) || DEFAULT_TEXT;

  // Going back from the code step returns to the email step.
  usePreventRemove(recipient !== null && !isSignedIn, () => setRecipient(null));
  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  return (
    <Screen header={<StackHeader dismissal={recipient ? 'back' : 'close'} />}>
      {!isShort && <Logo size={SIZES.coverLarge} />}
      {recipient ? (
        <CodeStep
          recipient={recipient}
          submitLabel={submitLabel}
          onChangeEmail={() => setRecipient(null)}
        />
      ) : (
        <EmailStep
          title={title}
          email={email}
          onChangeEmail={setEmail}
          onCodeSent={setRecipient}
        />
      )}
    </Screen>
  );
}
