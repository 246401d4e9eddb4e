import { formatPhone, routes } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useUpdatePlatformSettings } from '../../api/accounts';
import { useSession } from '../../api/session-context';
import { SaveFooter } from '../../components/form/SaveFooter';
import { EmailField, MoneyField, TextField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';

const LINK_INPUT_PROPS = {
  icon: 'link-outline',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  isNullable: true,
} as const;

export function PlatformSettingsScreen(): ReactElement {
  const { platform } = useSession();
  const updateSettings = useUpdatePlatformSettings();
  const form = useSchemaForm(routes.updatePlatformSettings.input, {
    ...platform,
    supportPhone: platform.supportPhone && formatPhone(platform.supportPhone),
  });
  const { control } = form;
  return (
    <Screen title="Platform settings">
      <ScrollBody>
        <Card>
          <MoneyField
            control={control}
            name="minimumRateCents"
            label="Minimum hourly rate"
            hint="Applies when a job is posted or edited."
          />
        </Card>
        <Section title="Links and support" icon="help-buoy">
          <Card>
            <TextField
              control={control}
              name="safetyCourseUrl"
              label="Safety course"
              {...LINK_INPUT_PROPS}
            />
            <TextField
              control={control}
              name="helpUrl"
              label="Help pages"
              hint="Leave it empty to use the built-in page."
              {...LINK_INPUT_PROPS}
            />
            <EmailField control={control} name="supportEmail" label="Support email" isNullable />
            <TextField
              control={control}
              name="supportPhone"
              label="Support phone"
              icon="call-outline"
              inputMode="tel"
              isNullable
            />
          </Card>
        </Section>
      </ScrollBody>
      <SaveFooter form={form} label="Save settings" onSubmit={updateSettings} />
    </Screen>
  );
}
