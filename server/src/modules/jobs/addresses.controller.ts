import { Controller, Inject } from '@nestjs/common';
import type { AddressMatch, Geocoder, ParsedInput } from '@wirehand/core';
import { Endpoint, Input } from '../../platform/http/endpoint.ts';
import { GEOCODER } from '../../ports/server-adapters.ts';

const SUGGESTION_COUNT = 5;

@Controller()
export class AddressesController {
  constructor(@Inject(GEOCODER) private readonly geocoder: Geocoder) {}

  @Endpoint('searchAddresses')
  searchAddresses(@Input() input: ParsedInput<'searchAddresses'>): Promise<AddressMatch[]> {
    return this.geocoder.searchAddresses(input.text, SUGGESTION_COUNT);
  }
}
