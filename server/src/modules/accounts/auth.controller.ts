import { Controller, Ip } from '@nestjs/common';
import type { ParsedInput, Session, SignInResult } from '@wirehand/core';
import { Caller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { SessionReader } from './session-reader.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
    private readonly sessionReader: SessionReader,
  ) {}

  @Endpoint('requestSignInCode')
  requestSignInCode(
    @Input() input: ParsedInput<'requestSignInCode'>,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.codes.sendCode(input.email, ipAddress);
  }

  @Endpoint('signInWithCode')
  signInWithCode(
    @Input() input: ParsedInput<'signInWithCode'>,
    @Ip() ipAddress: string,
  ): Promise<SignInResult> {
    return this.signIn.signInWithCode(input, ipAddress);
  }

  @Endpoint('signInWithPassword')
  signInWithPassword(
    @Input() input: ParsedInput<'signInWithPassword'>,
    @Ip() ipAddress: string,
  ): Promise<SignInResult> {
    return this.signIn.signInWithPassword(input, ipAddress);
  }

  @Endpoint('getSession')
  getSession(@Caller() caller: UserCaller): Promise<Session> {
    return this.sessionReader.readSession(caller.userId);
  }

  @Endpoint('signOut')
  signOut(@Caller() caller: UserCaller, @Input() input: ParsedInput<'signOut'>): Promise<void> {
    return this.sessions.signOut(caller, input.isEverywhere);
  }
}
