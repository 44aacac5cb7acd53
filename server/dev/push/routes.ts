import express, { Router } from 'express';

/** A push gateway that delivers nothing and lists what it received at /dev/push.json. */
export function createPushRouter(): Router {
  const router = Router();
  const messages: unknown[] = [];

  router.post('/dev/push', express.json(), (request, response) => {
    messages.push(request.body);
    response.status(204).end();
  });

  router.get('/dev/push.json', (_request, response) => {
    response.json(messages);
  });

  return router;
}
