import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { useServices } from '../services/ServicesContext';
import { Body, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '../theme/themes';
import { useTotalBottomBarHeight } from './BottomBar';
import { useIsSheetOpen } from './sheetState';
import { TextButton } from './TextButton';
import { useMountProgress } from './useMountProgress';
import { useStoreToasts } from './useStoreToasts';
import type { ToastProps } from './useToasts';

type ToastParams = ToastConfigParams<ToastProps>;

/** The library slides a toast across the bottom bars, where it would receive the taps on their buttons. */
const NO_SLIDE = { type: 'timing', duration: 0 } as const;

/** Renders toasts above the tab bar, the mini player and the screen's footer, or at the top over an open sheet. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  useStoreToasts();

  return (
    <Toast
      type="message"
      config={{ message: renderToast }}
      position="bottom"
      animationConfig={NO_SLIDE}
      bottomOffset={insets.bottom + SPACING.sm}
    />
  );
}

function renderToast(params: ToastParams): ReactElement | null {
  return params.isVisible ? <ToastLayer {...params} /> : null;
}

function ToastLayer(params: ToastParams): ReactElement {
  const { OverlayView } = useServices();
  const insets = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  if (!isSheetOpen || !params.props.wasSheetOpen) {
    return <ToastPanel {...params} />;
  }
  return (
    <OverlayView>
      <TopArea pointerEvents="box-none" $topInset={insets.top}>
        <ToastPanel {...params} />
      </TopArea>
    </OverlayView>
  );
}

function ToastPanel({ text1, hide, props }: ToastParams): ReactElement {
  const { action } = props;
  // The library reads `bottomOffset` once for each toast, but the screen can change while it shows.
  const marginBottom = useTotalBottomBarHeight();
  const opacity = useMountProgress(DURATIONS_MS.quick);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.container, { marginBottom }, fadeStyle]}>
      <Panel>
        <Message role="alert" numberOfLines={6} $grow>
          {text1}
        </Message>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </Panel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { width: '92%', maxWidth: SIZES.oneColumnMaxWidth },
});

const TopArea = styled.View<{ $topInset: number }>`
  align-items: center;
  padding-top: ${({ $topInset }) => $topInset + SPACING.sm}px;
`;

const Panel = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.md}px;
  padding: 0 ${SPACING.lg}px;
  border-width: ${SIZES.hairline}px;
  border-radius: ${RADII.card}px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Message = styled(Body).attrs({
  maxFontSizeMultiplier: LARGE_TEXT_MAX_SCALE,
})`
  margin: ${SPACING.lg}px 0;
`;
