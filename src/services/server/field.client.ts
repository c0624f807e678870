import type {ZodType} from 'zod';
import {refusalSchema, SECOND} from '../../../domain';
import {ServerFailure, unreachable} from './server.service';

interface FieldRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  json?: object;
  jpeg?: Uint8Array;
  onProgress?(fraction: number): void;
}

export interface FieldClient {
  call<Reply>(request: FieldRequest, reply: ZodType<Reply>): Promise<Reply>;
  download(path: string): Promise<Uint8Array>;
}

/** A request is dropped when nothing has moved for this long, however long it has run. */
export const STALL_LIMIT = 30 * SECOND;
// Progress counts bytes handed to the system, which may still be sending them.
const SLOWEST_BYTES_A_SECOND = 4000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function failureFrom(status: number, body: unknown): ServerFailure {
  const refusal = refusalSchema.safeParse(body).data?.error;
  if (!refusal) {
    return unreachable();
  }
  if (refusal.code === 'unauthenticated' || refusal.code === 'suspended') {
    return new ServerFailure('shut-out', refusal.message);
  }
  return new ServerFailure(
    status >= 500 ? 'unreachable' : 'refused',
    refusal.message,
  );
}

/** Calls the `field` function. XMLHttpRequest, because `fetch` reports no upload progress. */
export function createFieldClient(
  baseUrl: string,
  getToken?: () => Promise<string>,
): FieldClient {
  async function send(
    {method, path, json, jpeg, onProgress}: FieldRequest,
    responseType: 'text' | 'arraybuffer',
  ) {
    const token = await getToken?.();
    return new Promise<XMLHttpRequest>((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      let stall: ReturnType<typeof setTimeout> | undefined;
      const moved = (bytesInFlight = 0) => {
        clearTimeout(stall);
        stall = setTimeout(
          () => xhr.abort(),
          STALL_LIMIT + (bytesInFlight / SLOWEST_BYTES_A_SECOND) * SECOND,
        );
      };

      xhr.open(method, baseUrl + path);
      xhr.responseType = responseType;
      if (token) {
        xhr.setRequestHeader('Authorization', `Bearer ${token}`);
      }
      if (jpeg || json) {
        xhr.setRequestHeader(
          'Content-Type',
          jpeg ? 'image/jpeg' : 'application/json',
        );
      }
      if (jpeg) {
        xhr.upload.onprogress = ({loaded}) => {
          moved(loaded);
          onProgress?.(loaded / jpeg.length);
        };
      }
      xhr.onprogress = () => moved();
      xhr.onload = () => resolve(xhr);
      xhr.onloadend = () => {
        clearTimeout(stall);
        reject(unreachable());
      };
      moved();
      xhr.send(
        (jpeg as Uint8Array<ArrayBuffer> | undefined) ?? JSON.stringify(json),
      );
    });
  }

  return {
    // A carrier's top-up page also answers 200, so only a reply of the right shape counts.
    async call(request, reply) {
      const {status, responseText} = await send(request, 'text');
      const body = parseJson(responseText);
      const parsed = reply.safeParse(body);
      if (status !== 200 || !parsed.success) {
        throw failureFrom(status, body);
      }
      return parsed.data;
    },
    async download(path) {
      const xhr = await send({method: 'GET', path}, 'arraybuffer');
      if (
        xhr.status !== 200 ||
        xhr.getResponseHeader('Content-Type') !== 'image/jpeg'
      ) {
        throw unreachable();
      }
      return new Uint8Array(xhr.response as ArrayBuffer);
    },
  };
}
