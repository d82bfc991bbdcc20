/** Makes a path on the server absolute, and returns an absolute URL unchanged. */
export function resolveUrl(serverUrl: string, url: string): string {
  return url.startsWith('/') ? serverUrl + url : url;
}
