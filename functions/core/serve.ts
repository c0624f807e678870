import type {HttpsFunction} from 'firebase-functions/https';

/** Serves a Hono app from a function, whose runtime has already read the body. */
export function serve(api: {
  request(path: string, init: RequestInit): Response | Promise<Response>;
}) {
  return async (
    ...[request, response]: Parameters<HttpsFunction>
  ): Promise<void> => {
    const {authorization = '', 'content-type': type = ''} = request.headers;
    const answer = await api.request(request.url, {
      method: request.method,
      headers: {Authorization: authorization, 'Content-Type': type},
      body: ['PUT', 'POST'].includes(request.method)
        ? new Uint8Array(request.rawBody)
        : null,
    });
    response.writeHead(answer.status, Object.fromEntries(answer.headers));
    response.end(Buffer.from(await answer.arrayBuffer()));
  };
}
