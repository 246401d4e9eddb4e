import {
  formatPhone,
  isApplicationOpen,
  type RouteInput,
  type Shop,
  SITE_TIME_ZONE,
} from '@wirehand/core';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import type { FieldProps } from '../../components/form/FieldFrame';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/text-fields';
import { Card } from '../../components/ui/Card';
import type { Choice } from '../../components/ui/choices';
import { Grid } from '../../components/ui/layout';

type ProfileInput = RouteInput<'saveShopProfile'>;

function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? SITE_TIME_ZONE;
}

export function toProfileValues(shop: Shop): ProfileInput {
  return {
    legalName: shop.legalName ?? '',
    licenseNo: shop.licenseNo ?? '',
    licenseExpiry: shop.licenseExpiry ?? '',
    address: shop.address ?? '',
    phone: formatPhone(shop.phone ?? ''),
    timeZone: shop.legalName ? shop.timeZone : getDeviceTimeZone(),
  };
}

function listTimeZoneChoices(shop: Shop): Choice<string>[] {
  return [...new Set([SITE_TIME_ZONE, shop.timeZone, getDeviceTimeZone()])].map((timeZone) => ({
    value: timeZone,
    label:
      timeZone === SITE_TIME_ZONE ? 'Pacific' : timeZone.replace(/.*\//, '').replaceAll('_', ' '),
  }));
}

export function ProfileFields({
  control,
  shop,
}: Pick<FieldProps<ProfileInput>, 'control'> & { shop: Shop }): ReactElement {
  return (
    <Card>
      <TextField
        control={control}
        name="legalName"
        label="Legal name"
        icon="business-outline"
        hint="As it appears on your C-10 license."
        autoCapitalize="words"
      />
      <Grid minWidth={150}>
        <TextField
          control={control}
          name="licenseNo"
          label="License number"
          icon="ribbon-outline"
          inputMode="numeric"
        />
        {isApplicationOpen(shop.status) && (
          <PickerField control={control} name="licenseExpiry" label="License expiry" mode="date" />
        )}
      </Grid>
      <TextField
        control={control}
        name="address"
        label="Business address"
        icon="location-outline"
        autoComplete="street-address"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
      <ChoiceField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Invoices are issued each Monday at 12:00 AM in this zone."
        choices={listTimeZoneChoices(shop)}
      />
    </Card>
  );
}
