import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { showToast } from '../../components/ToastHost';
import { getErrorMessage } from '../../model/errors';
import type { ScreenProps } from '../../navigation/routes';
import { useUploads } from '../../stores/bpm/uploadQueries';
import { selectIsSignedIn } from '../../stores/sessionStore';
import { useStores } from '../../stores/StoresContext';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { QueueCard } from './QueueCard';
import { UploadList } from './UploadList';

export function UploadsScreen({
  navigation,
}: ScreenProps<'Uploads'>): ReactElement {
  const { build, session, uploadQueue } = useStores();
  const { hasLargeText } = useLayoutSize();
  const isSignedIn = useStore(session, selectIsSignedIn);
  const canBuild = useUploads().data?.uploads.some(
    ({ song }) => song.isPlaylistEligible,
  );

  function addTracks(): void {
    uploadQueue
      .getState()
      .pickTracks()
      .catch(error => showToast(getErrorMessage(error)));
  }

  function buildFromUploads(): void {
    const { settings, updateSettings } = build.getState();
    updateSettings({ tuning: { ...settings.tuning, privateSongsOnly: true } });
    navigation.popTo('Tabs', { screen: 'Build' });
  }

  const buttons = isSignedIn ? (
    <ButtonRow>
      <Button
        grow
        variant={canBuild ? 'outlined' : 'primary'}
        icon="plus"
        label="Add songs"
        onPress={addTracks}
      />
      {canBuild && (
        <Button
          grow
          variant="primary"
          label="Build from these"
          onPress={buildFromUploads}
        />
      )}
    </ButtonRow>
  ) : (
    <Button
      variant="primary"
      label="Sign in to add songs"
      onPress={() => navigation.navigate('SignIn', { purpose: 'upload' })}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="My uploads" />}
      footer={
        <>
          {!hasLargeText && <QueueCard />}
          {buttons}
        </>
      }
    >
      {/* With large text, the card would make the footer taller than the screen. */}
      <UploadList>{hasLargeText && <QueueCard />}</UploadList>
    </Screen>
  );
}
