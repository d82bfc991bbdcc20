interface PostOptions {
  fileName?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Sends `bytes` as the multipart field `file`. */
export function postAudio(
  url: string,
  bytes: Uint8Array | Blob,
  { fileName = 'track.wav', ...options }: PostOptions = {},
) {
  const body = new FormData();
  body.append('file', new File([bytes as Uint8Array<ArrayBuffer>], fileName));
  return fetch(url, { method: 'POST', body, ...options });
}
