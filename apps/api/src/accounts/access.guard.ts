import {
  Inject,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RateLimits } from '../http/rate-limits';
import { CountedAs, Public, type SignedInRequest } from './access';
import { Tokens } from './tokens';

/** Stands before every route: finds the caller, then applies the route's rate limit. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    @Inject(Reflector) private readonly reflector: Reflector,
    @Inject(Tokens) private readonly tokens: Tokens,
    @Inject(RateLimits) private readonly limits: RateLimits,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const route = [context.getHandler(), context.getClass()];
    const isPublic = this.reflector.getAllAndOverride(Public, route);
    const caller = isPublic ? null : await this.tokens.identify(request.headers.authorization);
    // Lifters in one gym share an address, so each account is a client of its own.
    const limit = this.limits[this.reflector.getAllAndOverride(CountedAs, route) ?? 'requests'];
    await limit.spend(caller?.id ?? request.ip ?? '');
    if (caller) request.caller = caller;
    else if (!isPublic) throw new UnauthorizedException('You are not signed in. Sign in again.');
    return true;
  }
}
