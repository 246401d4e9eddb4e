import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { AudienceNotifier } from './audience-notifier.ts';
import { AuthController } from './auth.controller.ts';
import { Contractor } from './contractor.entity.ts';
import { Invite } from './invite.entity.ts';
import { InvitesService } from './invites.service.ts';
import { PlatformSettings } from './platform-settings.entity.ts';
import { PlatformSettingsService } from './platform-settings.service.ts';
import { RegistrationService } from './registration.service.ts';
import { SessionReader } from './session-reader.ts';
import { SessionsService } from './sessions.service.ts';
import { SettingsController } from './settings.controller.ts';
import { SignInCode } from './sign-in-code.entity.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';
import { SignInService } from './sign-in.service.ts';
import { TeamController } from './team.controller.ts';
import { TeamService } from './team.service.ts';
import { UserSession } from './user-session.entity.ts';
import { UserSettingsService } from './user-settings.service.ts';
import { User } from './user.entity.ts';

export const accountEntities = [
  Contractor,
  Invite,
  PlatformSettings,
  SignInCode,
  UserSession,
  User,
];

@Module({
  imports: [NotificationsModule],
  controllers: [AuthController, SettingsController, TeamController],
  providers: [
    AudienceNotifier,
    InvitesService,
    PlatformSettingsService,
    RegistrationService,
    SessionReader,
    SessionsService,
    SignInCodesService,
    SignInService,
    TeamService,
    UserSettingsService,
  ],
  exports: [AudienceNotifier, SessionsService],
})
export class AccountsModule {}
