import type { Server } from '../ServerContext';

/** Treats an empty JSON body as no body, because some clients send Content-Type with every request. */
export function registerJsonParser(server: Server): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') {
        done(null, undefined);
      } else {
        parseJson(request, body, done);
      }
    },
  );
}
