import { LANGUAGES } from '@manita/rules/profile.js';
import { z } from 'zod';
import { deleteSession } from './sessions.js';
import { signIn } from './signIn.js';

const signInSchema = z.object({ idToken: z.string(), language: z.enum(LANGUAGES).optional() });

export const authRoutes = [
  { method: 'post', path: '/auth/google', isPublic: true, body: signInSchema, operation: signIn },
  {
    method: 'post',
    path: '/auth/sign-out',
    readRequest: (request) => ({ tokenHash: request.session.tokenHash }),
    operation: deleteSession,
  },
];
