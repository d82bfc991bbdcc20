import { APP_SCHEME } from '../model/browserFlow';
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

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

function openInApp(path: string): Promise<void> {
  return openUrl(`${APP_SCHEME}://${path}`);
}

const isTouchDevice = window.matchMedia('(pointer: coarse)').matches;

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
  openUrl,
  openInApp: isTouchDevice ? openInApp : undefined,
};
