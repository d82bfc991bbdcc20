export const BYTES_PER_MB = 1024 * 1024;

/** Applies to a picked file and to each file inside an archive. */
export const MAX_FILE_SIZE_MB = 50;

/** FIT decoding is synchronous. A 24-hour recording at 1 Hz takes about 5 MB. */
export const MAX_FIT_SIZE_MB = 16;

/** The sum over all entries, those of nested archives included. */
export const MAX_EXPANDED_SIZE_MB = 100;
export const MAX_ARCHIVE_ENTRY_COUNT = 200;

/** Admits a gzip file inside a zip inside a zip. */
export const MAX_ARCHIVE_DEPTH = 3;

/** The parser buffers an unfinished tag, text or comment, and scans it again with each chunk. */
export const MAX_XML_TOKEN_SIZE_MB = 1;
