import { hasErrorCode } from '../../model/errors';
import type { AudioClip, AudioScheduler } from '../../services/AudioPlayer';
import type { NetworkMonitor } from '../../services/NetworkMonitor';

/** An `offline` clip can load on a retry. A `failed` one is missing or damaged. */
export type ClipStatus = 'loading' | 'ready' | 'offline' | 'failed';

interface Entry {
  clip: AudioClip | null;
  isOffline: boolean;
  /** Null unless a download is in flight. */
  abortController: AbortController | null;
}

/** Holds only the clips that `retainUrls` last named, which bounds memory. */
export class ClipCache {
  private readonly entries = new Map<string, Entry>();
  private readonly failedUrls = new Set<string>();

  constructor(
    private readonly audioScheduler: AudioScheduler,
    private readonly networkMonitor: NetworkMonitor,
    private readonly onChange: () => void,
  ) {}

  getClip(url: string): AudioClip | null {
    return this.entries.get(url)?.clip ?? null;
  }

  getStatus(url: string): ClipStatus {
    if (this.failedUrls.has(url)) {
      return 'failed';
    }
    if (this.getClip(url)) {
      return 'ready';
    }
    return this.entries.get(url)?.isOffline ? 'offline' : 'loading';
  }

  /** Drops every other clip. Loads `urls` one at a time, so that the first gets all the bandwidth. */
  retainUrls(urls: string[]): void {
    for (const [url, entry] of this.entries) {
      if (!urls.includes(url)) {
        entry.abortController?.abort();
        this.entries.delete(url);
      }
    }
    const nextUrl = urls.find(url => this.getStatus(url) === 'loading');
    if (nextUrl !== undefined && !this.entries.has(nextUrl)) {
      const entry = { clip: null, isOffline: false, abortController: null };
      this.entries.set(nextUrl, entry);
      this.loadEntry(nextUrl, entry);
    }
  }

  retryOfflineClips(): void {
    for (const [url, entry] of this.entries) {
      if (this.getStatus(url) === 'offline' && !entry.abortController) {
        this.loadEntry(url, entry);
      }
    }
  }

  clearFailures(): void {
    this.failedUrls.forEach(url => this.entries.delete(url));
    this.failedUrls.clear();
  }

  private async loadEntry(url: string, entry: Entry): Promise<void> {
    entry.abortController = new AbortController();
    const { signal } = entry.abortController;
    try {
      entry.clip = await this.audioScheduler.loadClip(url, signal);
    } catch (error) {
      entry.isOffline = this.isConnectionError(url, error);
      if (!entry.isOffline && !signal.aborted) {
        this.failedUrls.add(url);
      }
    }
    entry.abortController = null;
    if (!signal.aborted) {
      this.onChange();
    }
  }

  /** Another host that is unreachable from an online device is a broken link. */
  private isConnectionError(url: string, error: unknown): boolean {
    return (
      hasErrorCode(error, 'network_unavailable') &&
      (url.startsWith('/') || !this.networkMonitor.isOnline())
    );
  }
}
