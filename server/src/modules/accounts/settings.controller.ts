import { Controller } from '@nestjs/common';
import type { ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { PlatformSettingsService } from './platform-settings.service.ts';
import { UserSettingsService } from './user-settings.service.ts';

@Controller()
export class SettingsController {
  constructor(
    private readonly userSettings: UserSettingsService,
    private readonly platformSettings: PlatformSettingsService,
  ) {}

  @Endpoint('updateUserName')
  updateUserName(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'updateUserName'>,
  ): Promise<void> {
    return this.userSettings.updateName(caller.userId, input.name);
  }

  @Endpoint('changePassword')
  changePassword(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'changePassword'>,
  ): Promise<void> {
    return this.userSettings.changePassword(caller, input);
  }

  @Endpoint('getEmailPreferences')
  getEmailPreferences(@Caller() caller: UserCaller): Promise<RouteOutput<'getEmailPreferences'>> {
    return this.userSettings.getEmailPreferences(caller.userId);
  }

  @Endpoint('setEmailPreference')
  setEmailPreference(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'setEmailPreference'>,
  ): Promise<void> {
    return this.userSettings.setEmailPreference(caller.userId, input);
  }

  @Endpoint('updatePlatformSettings')
  updatePlatformSettings(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'updatePlatformSettings'>,
  ): Promise<void> {
    return this.platformSettings.updateSettings(caller, input);
  }
}
