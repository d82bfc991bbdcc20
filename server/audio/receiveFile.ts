import querystring from 'node:querystring';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AUDIO_TOO_LARGE_MESSAGE, MAX_AUDIO_FILE_BYTES } from '../../model/bpm';
import { ApiError } from '../../model/errors';
import { convertStorageError } from '../media/convertStorageError';
import type { AudioWorkerPool } from './AudioWorkerPool';

/** An allowance for the boundaries and part headers of a multipart body. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export const MULTIPART_LIMITS = {
  fileSize: MAX_AUDIO_FILE_BYTES,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

/** The part of a route's schema that documents its body. */
export const AUDIO_BODY_SCHEMA = {
  consumes: ['multipart/form-data'],
  description: 'The body is multipart/form-data, with the audio in `file`.',
};

export interface ReceivedFile {
  /** A temporary file, which @fastify/multipart deletes when the response ends. */
  filePath: string;
  fileName: string;
  /** Aborts when the client disconnects. */
  cancelSignal: AbortSignal;
}

/** Streams the request's file to disk. A full queue or a declared excess size is rejected before that. */
export async function receiveFile(
  request: FastifyRequest,
  reply: FastifyReply,
  workerPool: AudioWorkerPool,
): Promise<ReceivedFile> {
  if (
    Number(request.headers['content-length']) >
    MAX_AUDIO_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
  ) {
    throw new ApiError('payload_too_large', AUDIO_TOO_LARGE_MESSAGE);
  }
  workerPool.requireCapacity();

  const cancellation = new AbortController();
  reply.raw.once('close', () =>
    cancellation.abort(
      new ApiError('invalid_request', 'The upload was cancelled.'),
    ),
  );
  const { files } = await request
    .saveRequestFiles()
    .catch((error: NodeJS.ErrnoException) => {
      throw convertMultipartError(error);
    });
  if (files.length === 0) {
    throw createMissingFileError();
  }
  return {
    filePath: files[0].filepath,
    // React Native percent-encodes the name.
    fileName: querystring.unescape(files[0].filename ?? ''),
    cancelSignal: cancellation.signal,
  };
}

function convertMultipartError(error: NodeJS.ErrnoException): unknown {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError('payload_too_large', AUDIO_TOO_LARGE_MESSAGE);
  }
  // The parser reports a malformed body as a plain Error.
  return error.syscall ? convertStorageError(error) : createMissingFileError();
}

function createMissingFileError(): ApiError {
  return new ApiError(
    'invalid_request',
    "The file didn't arrive. Choose one audio file and try again.",
  );
}
