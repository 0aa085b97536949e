import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { DATABASE } from '../db/database';
import { RateLimits } from '../http/rate-limits';
import { SETTINGS } from '../settings';
import { AccessGuard } from './access.guard';
import { AccountsController } from './accounts.controller';
import { AccountsService } from './accounts.service';
import { AUTH, createAuth } from './auth';
import { Tokens } from './tokens';

@Module({
  controllers: [AccountsController],
  providers: [
    { provide: AUTH, useFactory: createAuth, inject: [DATABASE, SETTINGS] },
    { provide: APP_GUARD, useClass: AccessGuard },
    AccountsService,
    Tokens,
    RateLimits,
  ],
})
export class AccountsModule {}
