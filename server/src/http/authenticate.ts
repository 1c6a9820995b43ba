import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { findUserByAccessToken } from '../features/auth/access-token.service.ts';
import { ApiError } from './api-error.ts';

export interface AuthenticatedUser {
  id: string;
  role: 'student' | 'staff';
  sessionId: string;
}

/**
 * Who may call a route. `public` ignores the Authorization header, `optional` allows visitors but
 * rejects an invalid token, and `user` allows either role.
 */
export type Access = 'public' | 'optional' | 'user' | AuthenticatedUser['role'];

export function readBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
  access: Access,
): Promise<AuthenticatedUser | null> {
  const header = request.headers.authorization;
  if (access === 'public' || (access === 'optional' && !header)) return null;

  const accessToken = readBearerToken(request);
  const user = accessToken && (await findUserByAccessToken(dependencies, accessToken));
  if (!user) throw new ApiError('unauthenticated', 'access token is missing, invalid or expired');

  if ((access === 'student' || access === 'staff') && user.role !== access) {
    throw new ApiError('forbidden', `route requires role ${access}, user has role ${user.role}`);
  }
  return user;
}
