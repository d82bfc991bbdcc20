import type { WatchLink } from '../../services/createWatchMotionSource';

/** Metro resolves watchLink.ios.ts or watchLink.android.ts: each library throws on the other platform. */
export declare const watchLink: WatchLink;
