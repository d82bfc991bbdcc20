import { Linking, Platform } from 'react-native';

/**
 * SceneDelegate.swift and MainActivity.kt pass each received file to `Linking`, as a URL that ends
 * with its name. On Android, a `file:` URL could make the app read its own private data.
 */
const URL_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';

/** `Linking.getInitialURL` keeps returning a URL after its file is imported. */
const receivedUrls = new Set<string>();

/** Calls `listener` for the file that launched the app, if it is new, and for each later one. */
export function subscribeToFileUrls(
  listener: (url: string) => void,
): () => void {
  function receiveUrl(url: string): void {
    if (url.startsWith(URL_PREFIX)) {
      receivedUrls.add(url);
      listener(url);
    }
  }

  Linking.getInitialURL().then(url => {
    if (url && !receivedUrls.has(url)) {
      receiveUrl(url);
    }
  });
  const subscription = Linking.addEventListener('url', ({ url }) =>
    receiveUrl(url),
  );
  return () => subscription.remove();
}
