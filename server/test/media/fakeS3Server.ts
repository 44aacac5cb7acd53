import express from 'express';
import { startHttpServer, type HttpServer } from '../../src/process/httpServer.ts';

/** The four path-style S3 calls that the storage uses, in memory. Signatures are not checked. */
export function startFakeS3Server(): Promise<HttpServer> {
  const objects = new Map<string, Buffer>();
  const app = express();

  app.get('/:bucket', (request, response) => {
    const { prefix = '', 'continuation-token': lastKey = '', 'max-keys': maxKeys } = request.query;
    const keys = [...objects.keys()].sort().filter((key) => key.startsWith(String(prefix)) && key > lastKey);
    const page = keys.slice(0, Number(maxKeys));
    const isTruncated = keys.length > page.length;
    const elements = [
      `<IsTruncated>${isTruncated}</IsTruncated>`,
      isTruncated ? `<NextContinuationToken>${page.at(-1)}</NextContinuationToken>` : '',
      ...page.map((key) => `<Contents><Key>${key}</Key></Contents>`),
    ];
    response.type('xml').send(`<ListBucketResult>${elements.join('')}</ListBucketResult>`);
  });

  app
    .route('/:bucket/*key')
    .put(express.raw({ type: () => true, limit: '10mb' }), (request, response) => {
      objects.set(request.params.key.join('/'), request.body);
      response.end();
    })
    .get((request, response) => {
      const object = objects.get(request.params.key.join('/'));
      if (object) response.send(object);
      else response.status(404).type('xml').send('<Error><Code>NoSuchKey</Code></Error>');
    })
    .delete((request, response) => {
      objects.delete(request.params.key.join('/'));
      response.status(204).end();
    });

  return startHttpServer(app, 0, '127.0.0.1');
}
