import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { CloudError, hasCloudErrorCode } from '../blobStore';
import { parseResponseBody, type DriveResponse } from './driveResponse';
import { type DriveTransport } from './driveTransport';

export const MAX_MULTIPART_BYTES = 5_000_000;
/** Drive requires a multiple of 256 KiB for every chunk but the last. */
export const UPLOAD_CHUNK_BYTES = 8 * 256 * 1024;

const UPLOAD_PATH = '/upload/drive/v3/files';
const METADATA_TYPE = 'application/json; charset=UTF-8';
const CONTENT_TYPE = 'application/octet-stream';
const RESUME_INCOMPLETE_STATUS = 308;

const createdFileSchema = z.object({ id: z.string() });

/** Creates a file in the app data folder, and resolves only when Drive has confirmed it. */
export async function uploadFile(transport: DriveTransport, name: string, bytes: Uint8Array) {
  const metadata = JSON.stringify({ name, parents: ['appDataFolder'] });
  const upload = bytes.length > MAX_MULTIPART_BYTES ? uploadResumable : uploadMultipart;
  const response = await upload(transport, metadata, bytes);
  return parseResponseBody(response, createdFileSchema);
}

function uploadMultipart(transport: DriveTransport, metadata: string, bytes: Uint8Array) {
  const boundary = `cairnbook-${Math.random().toString(36).slice(2)}`;
  const prefix =
    `--${boundary}\r\nContent-Type: ${METADATA_TYPE}\r\n\r\n${metadata}\r\n` +
    `--${boundary}\r\nContent-Type: ${CONTENT_TYPE}\r\n\r\n`;
  const suffix = `\r\n--${boundary}--`;
  const encoder = new TextEncoder();
  return transport.sendRequest({
    method: 'POST',
    url: transport.createUrl(UPLOAD_PATH, { uploadType: 'multipart', fields: 'id' }),
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: concatBytes(encoder.encode(prefix), bytes, encoder.encode(suffix)),
  });
}

async function uploadResumable(transport: DriveTransport, metadata: string, bytes: Uint8Array) {
  const sessionUrl = await startUploadSession(transport, metadata, bytes.length);
  let offset = 0;
  for (;;) {
    const response = await sendChunk(transport, sessionUrl, bytes, offset);
    if (response.status !== RESUME_INCOMPLETE_STATUS) return response;
    const receivedByteCount = getReceivedByteCount(response);
    if (receivedByteCount <= offset) {
      throw new CloudError('retryLater', `Upload made no progress at offset ${offset}`);
    }
    offset = receivedByteCount;
  }
}

async function startUploadSession(transport: DriveTransport, metadata: string, byteCount: number) {
  const response = await transport.sendRequest({
    method: 'POST',
    url: transport.createUrl(UPLOAD_PATH, { uploadType: 'resumable', fields: 'id' }),
    headers: {
      'Content-Type': METADATA_TYPE,
      'X-Upload-Content-Type': CONTENT_TYPE,
      'X-Upload-Content-Length': String(byteCount),
    },
    body: metadata,
  });
  const sessionUrl = response.headers.get('Location');
  if (!sessionUrl) throw new CloudError('failed', 'Upload session has no Location header');
  return sessionUrl;
}

/** Returns the session's state after the chunk at `offset`, also when the connection broke. */
async function sendChunk(
  transport: DriveTransport,
  sessionUrl: string,
  bytes: Uint8Array,
  offset: number,
): Promise<DriveResponse> {
  const putRange = (range: string, body?: Uint8Array<ArrayBuffer>) =>
    transport.sendRequest({
      method: 'PUT',
      url: sessionUrl,
      headers: { 'Content-Range': `bytes ${range}/${bytes.length}` },
      body,
    });

  const chunk = bytes.slice(offset, offset + UPLOAD_CHUNK_BYTES);
  try {
    return await putRange(`${offset}-${offset + chunk.length - 1}`, chunk);
  } catch (error) {
    if (hasCloudErrorCode(error, 'offline')) return putRange('*');
    if (hasCloudErrorCode(error, 'notFound')) {
      throw new CloudError('retryLater', `Upload session expired at offset ${offset}`);
    }
    throw error;
  }
}

/** The header has the form `bytes=0-42`, and is absent when Drive has received nothing. */
function getReceivedByteCount(response: DriveResponse): number {
  const lastIndex = response.headers.get('Range')?.match(/^bytes=0-(\d+)$/)?.[1];
  return lastIndex === undefined ? 0 : Number(lastIndex) + 1;
}
