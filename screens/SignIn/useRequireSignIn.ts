import { useNavigation } from '@react-navigation/native';
import type { Navigation, SignInPurpose } from '../../navigation/routes';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { useStores } from '../../stores/StoresContext';

/**
 * Returns a function that resolves to true if the user is signed in. Otherwise it opens Sign-in, and
 * resolves to the outcome when the user returns. Close any sheet before calling it.
 * Signing in to another account ends the caller's AccountScope, so the result is then never true.
 */
export function useRequireSignIn(): (
  purpose?: SignInPurpose,
) => Promise<boolean> {
  const navigation = useNavigation<Navigation>();
  const { session } = useStores();

  return async purpose => {
    if (!selectIsSignedIn(session.getState())) {
      await new Promise<void>(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate('SignIn', purpose && { purpose });
      });
    }
    return selectIsSignedIn(session.getState());
  };
}
