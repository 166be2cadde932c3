// The parts of Drive v3 that the client calls, written from Google's documentation.
import type { IncomingHttpHeaders } from 'node:http';

export const MOCK_ACCESS_TOKEN = 'valid-token';
export const MOCK_PERMISSION_ID = '01234567890123456789';

const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;
const CHUNK_UNIT_BYTES = 256 * 1024;

export interface MockRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface MockResponse {
  status: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

interface MockFile {
  id: string;
  name: string;
  parent: string;
  content: Uint8Array;
}

interface FileMetadata {
  name: string;
  parents?: string[];
}

interface UploadSession {
  metadata: FileMetadata;
  byteCount: number;
  content: Buffer;
  finalResponse?: MockResponse;
}

export function createJsonResponse(body: unknown, status = 200): MockResponse {
  return { status, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

export function createErrorResponse(status: number, reason: string): MockResponse {
  const errors = [{ domain: 'global', reason, message: reason }];
  return createJsonResponse({ error: { code: status, message: reason, errors } }, status);
}

export class MockDriveApi {
  files: MockFile[] = [];
  /** Drive can return fewer files than `pageSize`. */
  maxPageSize = 1000;
  /** Drive can keep less of a chunk than it was sent. */
  maxAcceptedChunkBytes = Infinity;
  isStorageFull = false;
  private readonly uploadSessions: UploadSession[] = [];
  private createdFileCount = 0;

  addFile(name: string, content: Uint8Array, parent = 'appDataFolder'): MockFile {
    this.createdFileCount += 1;
    const file = { id: `file-${this.createdFileCount}`, name, parent, content };
    this.files.push(file);
    return file;
  }

  handleRequest(request: MockRequest): MockResponse {
    if (request.headers.authorization !== `Bearer ${MOCK_ACCESS_TOKEN}`) {
      return createErrorResponse(401, 'authError');
    }
    const parameters = request.url.searchParams;
    switch (`${request.method} ${request.url.pathname}`) {
      case 'GET /drive/v3/about':
        return parameters.has('fields')
          ? createJsonResponse({ user: { permissionId: MOCK_PERMISSION_ID } })
          : createErrorResponse(400, 'required');
      case 'GET /drive/v3/files':
        return this.listFiles(parameters);
      case 'POST /upload/drive/v3/files':
        if (this.isStorageFull) return createErrorResponse(403, 'storageQuotaExceeded');
        return parameters.get('uploadType') === 'resumable'
          ? this.startUploadSession(request)
          : this.receiveMultipart(request);
      case 'PUT /upload/drive/v3/files':
        return this.receiveChunk(request);
      default:
        return this.handleFileRequest(request);
    }
  }

  private listFiles(parameters: URLSearchParams): MockResponse {
    const query = parameters.get('q');
    const name = query?.match(/^name = '([^']*)'$/)?.[1];
    const pageSize = Number(parameters.get('pageSize') ?? 100);
    if ((query !== null && name === undefined) || pageSize > 1000) {
      return createErrorResponse(400, 'invalid');
    }
    const matches = this.files.filter(
      (file) =>
        file.parent === parameters.get('spaces') && (name === undefined || file.name === name),
    );
    const startIndex = Number(parameters.get('pageToken')?.replace('page+/=', '') ?? 0);
    const endIndex = startIndex + Math.min(pageSize, this.maxPageSize);
    const includesPageToken = parameters.get('fields')?.includes('nextPageToken') ?? true;
    const includesSize = parameters.get('fields')?.includes('size') ?? false;
    return createJsonResponse({
      files: matches.slice(startIndex, endIndex).map((file) => ({
        id: file.id,
        name: file.name,
        size: includesSize ? String(file.content.length) : undefined,
      })),
      nextPageToken:
        includesPageToken && endIndex < matches.length ? `page+/=${endIndex}` : undefined,
    });
  }

  private handleFileRequest({ method, url }: MockRequest): MockResponse {
    const file = this.files.find(({ id }) => url.pathname === `/drive/v3/files/${id}`);
    if (!file) return createErrorResponse(404, 'notFound');
    if (method === 'DELETE') {
      this.files = this.files.filter((otherFile) => otherFile !== file);
      return { status: 204 };
    }
    return url.searchParams.get('alt') === 'media'
      ? { status: 200, body: file.content }
      : createJsonResponse({ id: file.id, name: file.name });
  }

  private receiveMultipart({ headers, body }: MockRequest): MockResponse {
    const boundary = headers['content-type']?.match(/^multipart\/related; boundary=(.+)$/)?.[1];
    const [, metadataPart, contentPart, epilogue] = `\r\n${body.toString('latin1')}`.split(
      `\r\n--${boundary}`,
    );
    if (!metadataPart?.includes('application/json') || !contentPart || epilogue?.trim() !== '--') {
      return createErrorResponse(400, 'badContent');
    }
    const content = Buffer.from(getPartBody(contentPart), 'latin1');
    if (content.length > MAX_MULTIPART_BYTES) return createErrorResponse(413, 'uploadTooLarge');
    return this.createFile(JSON.parse(getPartBody(metadataPart)), content);
  }

  private startUploadSession({ url, headers, body }: MockRequest): MockResponse {
    const sessionCount = this.uploadSessions.push({
      metadata: JSON.parse(body.toString()),
      byteCount: Number(headers['x-upload-content-length']),
      content: Buffer.alloc(0),
    });
    return { status: 200, headers: { Location: `${url.href}&upload_id=${sessionCount - 1}` } };
  }

  private receiveChunk({ url, headers, body }: MockRequest): MockResponse {
    const session = this.uploadSessions[Number(url.searchParams.get('upload_id'))];
    if (!session) return createErrorResponse(404, 'notFound');
    if (headers['content-range'] === `bytes */${session.byteCount}`)
      return getSessionState(session);

    const endIndex = session.content.length + body.length;
    const expectedRange = `bytes ${session.content.length}-${endIndex - 1}/${session.byteCount}`;
    const hasValidSize = endIndex === session.byteCount || body.length % CHUNK_UNIT_BYTES === 0;
    if (headers['content-range'] !== expectedRange || !hasValidSize) {
      return createErrorResponse(400, 'badContent');
    }
    session.content = Buffer.concat([
      session.content,
      body.subarray(0, this.maxAcceptedChunkBytes),
    ]);
    if (session.content.length === session.byteCount) {
      session.finalResponse = this.createFile(session.metadata, session.content);
    }
    return getSessionState(session);
  }

  private createFile({ name, parents }: FileMetadata, content: Buffer): MockResponse {
    return createJsonResponse({ id: this.addFile(name, content, parents?.[0] ?? 'root').id });
  }
}

function getPartBody(part: string): string {
  const separator = '\r\n\r\n';
  return part.slice(part.indexOf(separator) + separator.length);
}

function getSessionState({ content, finalResponse }: UploadSession): MockResponse {
  if (finalResponse) return finalResponse;
  return {
    status: 308,
    headers: content.length > 0 ? { Range: `bytes=0-${content.length - 1}` } : {},
  };
}
