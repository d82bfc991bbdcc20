import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScreenFocusContext } from '../components/ScreenFocusContext';
import { Column } from '../theme/layout';

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({
  children,
}: PropsWithChildren): ReactElement {
  return <FocusScope>{children}</FocusScope>;
}

function FocusScope({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  // In a browser, an inactive tab stays in the page, where its controls would receive keyboard focus.
  // react-native-web forwards `inert`, which React Native's View types do not declare.
  const browserProps = { inert: !isFocused };
  return (
    <ScreenFocusContext value={isFocused}>
      <Column $grow {...browserProps}>
        {children}
      </Column>
    </ScreenFocusContext>
  );
}
