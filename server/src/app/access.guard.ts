import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { getAccessDenial } from '@wirehand/core';
import { SessionsService } from '../modules/accounts/sessions.service.ts';
import { TraineeAuthenticator } from '../modules/trainees/trainee-authenticator.ts';
import type { AuthenticatedRequest } from '../platform/access/caller.ts';
import { getDeclaredRoute } from '../platform/http/endpoint.ts';
import { ForbiddenError, UnauthenticatedError } from '../platform/http/errors.ts';

/** Enforces each route's declared access. A handler without a declaration is closed. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly sessions: SessionsService,
    private readonly traineeAuthenticator: TraineeAuthenticator,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = getDeclaredRoute(context)?.access;
    if (access === undefined) throw new ForbiddenError('This is not available.');
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new UnauthenticatedError();

    if (access === 'trainee') {
      const trainee = await this.traineeAuthenticator.authenticateToken(token);
      if (!trainee) throw new UnauthenticatedError();
      request.caller = trainee;
      return true;
    }

    const user = await this.sessions.authenticateToken(token);
    if (!user) throw new UnauthenticatedError();
    const denial = getAccessDenial(access, user);
    if (denial) throw new ForbiddenError(denial);
    request.caller = user;
    return true;
  }
}
