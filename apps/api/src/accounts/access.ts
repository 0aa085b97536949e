import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

export interface Caller {
  id: string;
  email: string;
  token: string;
}

export type SignedInRequest = Request & { caller: Caller };

/** Opens a route or controller to callers without a token. All others need one. */
export const Public = Reflector.createDecorator<void, true>({ transform: () => true });

/** Counts a route against its own rate limit, in place of the general one. */
export const CountedAs = Reflector.createDecorator<'signups' | 'imports'>();

function callerOf(context: ExecutionContext): Caller {
  return context.switchToHttp().getRequest<SignedInRequest>().caller;
}

export const SignedInAs = createParamDecorator((_: unknown, context) => callerOf(context));

/** The id of the account whose token came with the request. */
export const UserId = createParamDecorator((_: unknown, context) => callerOf(context).id);
