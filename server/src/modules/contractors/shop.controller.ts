import { Controller, Ip } from '@nestjs/common';
import type { Agreement, FileContent, ParsedInput, RouteOutput } from '@wirehand/core';
import { Caller, type MemberCaller, type UserCaller } from '../../platform/access/caller.ts';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { Upload, type UploadedFile } from '../../platform/http/upload.ts';
import { AGREEMENT } from './agreement-text.ts';
import { AgreementService } from './agreement.service.ts';
import { LicensesService } from './licenses.service.ts';
import { ShopProfileService } from './shop-profile.service.ts';

@Controller()
export class ShopController {
  constructor(
    private readonly profiles: ShopProfileService,
    private readonly licenses: LicensesService,
    private readonly agreements: AgreementService,
  ) {}

  @Endpoint('getShop')
  getShop(@Caller() caller: MemberCaller): Promise<RouteOutput<'getShop'>> {
    return this.profiles.getShop(caller.contractor.id);
  }

  @Endpoint('saveShopProfile')
  saveShopProfile(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'saveShopProfile'>,
  ): Promise<void> {
    return this.profiles.saveProfile(caller, input);
  }

  @Endpoint('submitShop')
  submitShop(@Caller() caller: MemberCaller): Promise<void> {
    return this.profiles.submitShop(caller);
  }

  @Endpoint('uploadLicense')
  uploadLicense(@Caller() caller: MemberCaller, @Upload() upload: UploadedFile): Promise<void> {
    return this.licenses.uploadLicense(caller, upload);
  }

  @Endpoint('submitLicenseRenewal')
  submitLicenseRenewal(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'submitLicenseRenewal'>,
    @Upload() upload: UploadedFile,
  ): Promise<void> {
    return this.licenses.submitRenewal(caller, input.licenseExpiry, upload);
  }

  @Endpoint('downloadLicense')
  downloadLicense(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'downloadLicense'>,
  ): Promise<FileContent> {
    return this.licenses.downloadLicense(caller, input);
  }

  @Endpoint('getAgreement')
  getAgreement(): Agreement {
    return AGREEMENT;
  }

  @Endpoint('signAgreement')
  signAgreement(
    @Caller() caller: MemberCaller,
    @Input() input: ParsedInput<'signAgreement'>,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.agreements.signAgreement(caller, input, ipAddress);
  }

  @Endpoint('downloadAgreement')
  downloadAgreement(
    @Caller() caller: UserCaller,
    @Input() input: ParsedInput<'downloadAgreement'>,
  ): Promise<FileContent> {
    return this.agreements.downloadAgreement(caller, input.signatureId);
  }
}
