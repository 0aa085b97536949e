import { Body, Controller, Delete, HttpCode, Inject, Ip, Post } from '@nestjs/common';
import {
  credentialsSchema,
  loginSchema,
  passwordCheckSchema,
  type SignedIn,
} from '@powerlog/shared/accounts';
import { parseInput } from '../http/refusals';
import { CountedAs, Public, SignedInAs, type Caller } from './access';
import { AccountsService } from './accounts.service';

@Controller()
export class AccountsController {
  constructor(@Inject(AccountsService) private readonly accounts: AccountsService) {}

  @Post('auth/signup')
  @Public()
  @CountedAs('signups')
  @HttpCode(200)
  signUp(@Body() body: unknown): Promise<SignedIn> {
    return this.accounts.signUp(parseInput(credentialsSchema, body));
  }

  @Post('auth/login')
  @Public()
  @HttpCode(200)
  logIn(@Body() body: unknown, @Ip() client: string): Promise<SignedIn> {
    return this.accounts.logIn(parseInput(loginSchema, body), client);
  }

  @Post('auth/logout')
  @HttpCode(204)
  logOut(@SignedInAs() caller: Caller): Promise<void> {
    return this.accounts.logOut(caller);
  }

  @Delete('account')
  @HttpCode(204)
  deleteAccount(
    @SignedInAs() caller: Caller,
    @Body() body: unknown,
    @Ip() client: string,
  ): Promise<void> {
    const { password } = parseInput(passwordCheckSchema, body);
    return this.accounts.deleteAccount(caller, password, client);
  }
}
