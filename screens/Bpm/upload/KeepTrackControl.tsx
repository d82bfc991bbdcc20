import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { TransferProgress } from '../../../components/TransferProgress';
import { getErrorMessage } from '../../../model/errors';
import type { Navigation } from '../../../navigation/routes';
import { useStores } from '../../../stores/StoresContext';
import { Column, Row } from '../../../theme/layout';
import { useRequireSignIn } from '../../SignIn/useRequireSignIn';

/** Keeps the analysed file as a private song, at the selected tempo. */
export function KeepTrackControl(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const requireSignIn = useRequireSignIn();
  const { trackAnalysis } = useStores();
  const { correctionError, factor, selectFactor, upload } =
    useStore(trackAnalysis);

  async function keepTrack(): Promise<void> {
    if (await requireSignIn('upload')) {
      await trackAnalysis.getState().keepTrack();
    }
  }

  if (upload.status === 'sending') {
    return (
      <Row $gap="lg">
        <Column $grow>
          <TransferProgress fraction={upload.fraction} />
        </Column>
        <TextButton
          label="Cancel"
          onPress={trackAnalysis.getState().resetUpload}
        />
      </Row>
    );
  }
  if (upload.status === 'done' && correctionError) {
    return (
      <Notice
        tone="warning"
        message={`Still kept at ${Math.round(upload.result.song.bpm)} BPM`}
        detail={getErrorMessage(correctionError)}
        action={{ label: 'Try again', onPress: () => selectFactor(factor) }}
      />
    );
  }
  if (upload.status === 'done') {
    return (
      <Notice
        tone="success"
        message="Kept in My uploads"
        detail={`${Math.round(upload.result.song.bpm)} BPM. Only you can play it.`}
        action={{
          label: 'Open',
          accessibilityLabel: 'Open My uploads',
          onPress: () => navigation.navigate('MyMusic', { list: 'uploads' }),
        }}
      />
    );
  }
  return (
    <Column $gap="sm">
      {upload.status === 'failed' && <ErrorNotice error={upload.error} />}
      <Button
        icon="music-box-multiple-outline"
        label="Keep in My uploads"
        onPress={keepTrack}
      />
    </Column>
  );
}
