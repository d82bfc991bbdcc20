/** What a platform's decoder takes: a `file://` URI on a phone, and the file's content in a browser. */
export type EncodedAudio = string | ArrayBuffer;
