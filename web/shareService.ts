import type { ShareService } from '../services/ShareService';

async function shareLink(link: ShareData): Promise<void> {
  try {
    await navigator.share(link);
  } catch (error) {
    const isCancelled =
      error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) {
      throw error;
    }
  }
}

export const shareService: ShareService = {
  shareLink: 'share' in navigator ? shareLink : undefined,
  copyText: text => navigator.clipboard.writeText(text),
  async saveFile({ name, mimeType, text }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
