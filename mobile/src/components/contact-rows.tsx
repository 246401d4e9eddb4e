import { formatPhone } from '@wirehand/core';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { ListRow } from './ui/ListRow';

export function PhoneRow({ phone }: { phone: string }): ReactElement {
  return <ListRow icon="call" title={formatPhone(phone)} onPress={() => openURL(`tel:${phone}`)} />;
}

export function EmailRow({ email }: { email: string }): ReactElement {
  return <ListRow icon="mail" title={email} onPress={() => openURL(`mailto:${email}`)} />;
}
