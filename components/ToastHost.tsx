import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useStores } from '../stores/StoresContext';
import { STORAGE_FULL_MESSAGE } from '../stores/sync/StorageFullError';
import { Body } from '../theme/text';
import { RADII, SIZES, SPACING } from '../theme/themes';
import { useTotalBottomBarHeight } from './BottomBar';
import { TextButton } from './TextButton';
import { useToasts, type ToastAction } from './useToasts';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

/** Renders toasts above the tab bar, the mini player and the screen's footer. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { session, sync } = useStores();
  const { showToast } = useToasts();
  const hasDeletionNotice = useStore(session, state => state.hasDeletionNotice);
  useEffect(() => {
    if (hasDeletionNotice) {
      showToast('Your account was deleted');
      session.getState().dismissDeletionNotice();
    }
  }, [hasDeletionNotice, session, showToast]);
  const storageFailureCount = useStore(
    sync,
    state => state.storageFailureCount,
  );
  useEffect(() => {
    if (storageFailureCount > 0) {
      showToast(`Not saved. ${STORAGE_FULL_MESSAGE}`);
    }
  }, [showToast, storageFailureCount]);
  return (
    <Toast
      type="message"
      config={{ message: renderToast }}
      position="bottom"
      bottomOffset={insets.bottom + SPACING.sm}
    />
  );
}

function renderToast(params: ToastParams): ReactElement | null {
  return params.isVisible ? <ToastPanel {...params} /> : null;
}

function ToastPanel({ text1, hide, props }: ToastParams): ReactElement {
  const { action } = props;
  // The library reads `bottomOffset` once for each toast, but the screen can change while it shows.
  const marginBottom = useTotalBottomBarHeight();
  return (
    <Panel style={{ marginBottom }}>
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
  );
}

const Panel = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.md}px;
  width: 92%;
  max-width: ${SIZES.oneColumnMaxWidth}px;
  padding: 0 ${SPACING.lg}px;
  border-width: ${SIZES.hairline}px;
  border-radius: ${RADII.card}px;
  border-color: ${({ theme }) => theme.colors.outline};
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Message = styled(Body)`
  margin: ${SPACING.lg}px 0;
`;
