import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { useStores } from '../stores/StoresContext';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';

/** Applies the Appearance setting. */
export function AppThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const appearance = useStore(
    useStores().appearance,
    state => state.appearance,
  );
  const systemScheme = useColorScheme();
  const isLight =
    (appearance === 'system' ? systemScheme : appearance) === 'light';
  return (
    <ThemeProvider theme={isLight ? LIGHT_THEME : DARK_THEME}>
      {children}
    </ThemeProvider>
  );
}
