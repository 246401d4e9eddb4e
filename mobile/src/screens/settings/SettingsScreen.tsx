import { formatDate, publicPaths } from '@wirehand/core';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { signOut } from '../../api/auth';
import { useHasAccess, useSession } from '../../api/session-context';
import { useShop } from '../../api/shop';
import { EmailRow, PhoneRow } from '../../components/contact-rows';
import { MessageButton } from '../../components/MessageButton';
import { SafetyCourseLink } from '../../components/SafetyCourseLink';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { type Choice, ChoiceTiles } from '../../components/ui/choices';
import { Grid } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import { useAppNavigation, useOpenTab } from '../../navigation/use-app-navigation';
import { getServerUrl } from '../../services/app-services';
import { buildConfig } from '../../services/build-config';
import { type AppearanceSetting, usePreferencesStore } from '../../stores/preferences-store';
import { SignatureRow } from '../onboarding/SignatureRow';
import { AccountSection } from './AccountSection';

const APPEARANCES: Choice<AppearanceSetting>[] = [
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
  { value: 'system', label: 'System', icon: 'phone-portrait' },
];

function ShopSection(): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useHasAccess('owner');
  const { data: shop } = useShop({});
  const isSubmittedOwner = isOwner && shop !== undefined && shop.status !== 'onboarding';
  return (
    <Section title="Your shop" icon="business">
      <RowsCard>
        {isSubmittedOwner && (
          <ListRow
            icon="storefront"
            title="Business profile"
            detail={shop.legalName}
            onPress={() => navigation.navigate('BusinessProfile')}
          />
        )}
        {isSubmittedOwner && (
          <ListRow
            icon="ribbon"
            title="License"
            detail={shop.licenseExpiry && `Valid through ${formatDate(shop.licenseExpiry)}`}
            onPress={() => navigation.navigate('License')}
          />
        )}
        {isSubmittedOwner && (
          <ListRow icon="people" title="Team" onPress={() => navigation.navigate('Team')} />
        )}
        {isSubmittedOwner && (
          <ListRow
            icon="card"
            title="Payment method"
            onPress={() => navigation.navigate('PaymentMethod')}
          />
        )}
        {shop?.signature && <SignatureRow signature={shop.signature} />}
        <ListRow
          icon="trash"
          tone="bad"
          title="Request data deletion"
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </RowsCard>
    </Section>
  );
}

function HelpSection(): ReactElement {
  const {
    contractor,
    platform: { helpUrl, supportEmail, supportPhone },
  } = useSession();
  return (
    <Section title="Help" icon="help-buoy">
      <RowsCard>
        <ListRow
          icon="help-circle"
          title="Help pages"
          onPress={() => openBrowserAsync(helpUrl ?? getServerUrl(publicPaths.help))}
        />
        <ListRow
          icon="shield"
          title="Privacy"
          onPress={() => openBrowserAsync(getServerUrl(publicPaths.privacy))}
        />
        {supportPhone ? <PhoneRow phone={supportPhone} /> : null}
        {supportEmail ? <EmailRow email={supportEmail} /> : null}
      </RowsCard>
      {contractor && <MessageButton label="Message support" contractorId={contractor.id} />}
      <SafetyCourseLink />
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const isAdmin = useHasAccess('admin');
  const appearance = usePreferencesStore((state) => state.appearance);

  async function signOutFromHome(isEverywhere: boolean): Promise<void> {
    // The next user would otherwise start on this screen's address.
    openTab('Home');
    await signOut({ isEverywhere });
  }

  return (
    <Screen title="Settings">
      <ScrollBody>
        <AccountSection />
        {isAdmin ? (
          <RowsCard>
            <ListRow
              icon="options"
              title="Platform settings"
              onPress={() => navigation.navigate('PlatformSettings')}
            />
          </RowsCard>
        ) : (
          <ShopSection />
        )}
        <Section title="Appearance" icon="color-palette">
          <ChoiceTiles
            label="Appearance"
            choices={APPEARANCES}
            value={appearance}
            onChange={(value) => usePreferencesStore.setState({ appearance: value })}
          />
        </Section>
        <HelpSection />
        <Section title="Sign out" icon="log-out">
          <Grid gap={8}>
            <Button
              variant="tinted"
              tone="bad"
              label="This device"
              accessibilityLabel="Sign out of this device"
              onPress={() => signOutFromHome(false)}
            />
            <Button
              variant="tinted"
              tone="bad"
              label="Everywhere"
              accessibilityLabel="Sign out everywhere"
              requiresConnection
              onPress={() => signOutFromHome(true)}
            />
          </Grid>
        </Section>
        <AppText
          variant="caption"
          color="hint"
          align="center"
        >{`Wirehand ${buildConfig.version} · Place data from GeoNames, CC BY 4.0`}</AppText>
      </ScrollBody>
    </Screen>
  );
}
