import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../services/ServicesContext';

interface LinkActionsProps {
  link: { title: string; url: string };
  isRevoking: boolean;
  onRevoke(): void;
}

export function LinkActions({
  link,
  isRevoking,
  onRevoke,
}: LinkActionsProps): ReactElement {
  const { shareService } = useServices();
  const [outcome, setOutcome] = useState<'copied' | 'failed' | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  async function copyLink(): Promise<void> {
    await shareService.copyText(link.url);
    setOutcome('copied');
    AccessibilityInfo.announceForAccessibility('Link copied');
  }

  function showFailure(): void {
    setOutcome('failed');
  }

  if (isConfirming) {
    return (
      <>
        <Notice
          tone="warning"
          icon="link-variant-off"
          message="This link will stop working for everyone, for good."
        />
        <Button
          variant="danger"
          label="Turn off link"
          isLoading={isRevoking}
          onPress={onRevoke}
        />
        {/* It replaces "Stop sharing", so that a double tap keeps the link. */}
        <TextButton
          label="Keep link"
          disabled={isRevoking}
          onPress={() => setIsConfirming(false)}
        />
      </>
    );
  }
  return (
    <>
      {outcome === 'failed' && (
        <Notice
          tone="error"
          message="That didn't work. Select the link to copy it."
        />
      )}
      <ButtonRow>
        <Button
          grow
          variant={shareService.shareLink ? 'outlined' : 'primary'}
          icon={outcome === 'copied' ? 'check' : 'content-copy'}
          label={outcome === 'copied' ? 'Copied' : 'Copy link'}
          onPress={() => copyLink().catch(showFailure)}
        />
        {shareService.shareLink && (
          <Button
            grow
            variant="primary"
            icon="share-variant-outline"
            label="Send link"
            onPress={() => shareService.shareLink?.(link).catch(showFailure)}
          />
        )}
      </ButtonRow>
      <TextButton label="Stop sharing" onPress={() => setIsConfirming(true)} />
    </>
  );
}
