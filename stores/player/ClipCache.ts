import { isConnectionError } from '../../domain/playback/audioSource';
import type { NetworkMonitor } from '../../services/NetworkMonitor';
import type {
  AudioResolver,
  Recording,
  RecordingRequest,
} from './AudioResolver';

/** An `offline` clip can load on a retry. A `failed` one is missing or damaged. */
export type ClipStatus = 'loading' | 'ready' | 'offline' | 'failed';

interface Entry {
  request: RecordingRequest;
  recording: Recording | null;
  isOffline: boolean;
  /** Null unless a download is in flight. */
  abortController: AbortController | null;
}

/** Holds only the clips that `retainRecordings` last named, which bounds memory. */
export class ClipCache {
  private readonly entries = new Map<string, Entry>();
  private readonly failedUrls = new Set<string>();

  constructor(
    private readonly services: {
      audioResolver: AudioResolver;
      networkMonitor: NetworkMonitor;
    },
    private readonly onChange: () => void,
  ) {}

  getRecording(url: string): Recording | null {
    return this.entries.get(url)?.recording ?? null;
  }

  getStatus(url: string): ClipStatus {
    if (this.failedUrls.has(url)) {
      return 'failed';
    }
    if (this.getRecording(url)) {
      return 'ready';
    }
    return this.entries.get(url)?.isOffline ? 'offline' : 'loading';
  }

  /** Drops every other clip. Loads `requests` one at a time, so that the first gets all the bandwidth. */
  retainRecordings(requests: RecordingRequest[]): void {
    const urls = requests.map(({ source }) => source.url);
    for (const [url, entry] of this.entries) {
      if (!urls.includes(url)) {
        entry.abortController?.abort();
        this.entries.delete(url);
      }
    }
    const request = requests.find(
      ({ source }) => this.getStatus(source.url) === 'loading',
    );
    if (request && !this.entries.has(request.source.url)) {
      const entry = {
        request,
        recording: null,
        isOffline: false,
        abortController: null,
      };
      this.entries.set(request.source.url, entry);
      this.loadEntry(entry);
    }
  }

  retryOfflineClips(): void {
    for (const [url, entry] of this.entries) {
      if (this.getStatus(url) === 'offline' && !entry.abortController) {
        this.loadEntry(entry);
      }
    }
  }

  clearFailures(): void {
    this.failedUrls.forEach(url => this.entries.delete(url));
    this.failedUrls.clear();
  }

  private async loadEntry(entry: Entry): Promise<void> {
    const { url } = entry.request.source;
    entry.abortController = new AbortController();
    const { signal } = entry.abortController;
    try {
      entry.recording = await this.services.audioResolver.loadRecording(
        entry.request,
        signal,
      );
    } catch (error) {
      const isOnline = this.services.networkMonitor.isOnline();
      entry.isOffline = isConnectionError(error, url, isOnline);
      if (!entry.isOffline && !signal.aborted) {
        this.failedUrls.add(url);
      }
    }
    entry.abortController = null;
    if (!signal.aborted) {
      this.onChange();
      await this.waitForBeats(entry);
    }
  }

  private async waitForBeats(entry: Entry): Promise<void> {
    if (!entry.recording?.pendingBeats) {
      return;
    }
    const { clip, pendingBeats } = entry.recording;
    entry.recording = { clip, beats: await pendingBeats };
    if (this.entries.get(entry.request.source.url) === entry) {
      this.onChange();
    }
  }
}
