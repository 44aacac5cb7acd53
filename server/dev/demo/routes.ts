import { addMinutes } from 'date-fns';
import { json, Router } from 'express';
import { signInEmailRequestSchema } from '../../src/auth/schemas.ts';
import { insertSignInToken } from '../../src/auth/signInTokenRepository.ts';
import { createToken } from '../../src/auth/tokens.ts';
import { createDemoSeeder, DEMO_EMAIL, type SeedDependencies } from './seedDemoAccount.ts';

const TOKEN_LIFETIME_MINUTES = 5;

const demoSignInRequestSchema = signInEmailRequestSchema.partial().default({});

/** `POST /dev/demo-sign-in` seeds the account of `email` if it is empty, and returns a token for `/auth/verify`. */
export function createDemoRouter(dependencies: SeedDependencies): Router {
  const seedDemoAccount = createDemoSeeder(dependencies);

  return Router().post('/dev/demo-sign-in', json(), async (request, response) => {
    const { email = DEMO_EMAIL } = demoSignInRequestSchema.parse(request.body);
    await seedDemoAccount(email);

    const token = createToken();
    const expiresAt = addMinutes(dependencies.clock.now(), TOKEN_LIFETIME_MINUTES);
    await insertSignInToken(dependencies.pool, { token, email, ipAddress: request.ip ?? '', expiresAt });
    response.json({ token });
  });
}
