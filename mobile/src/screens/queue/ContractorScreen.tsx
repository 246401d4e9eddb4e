import { formatDate, getShopName, type RouteOutput } from '@wirehand/core';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useContractor } from '../../api/contractors';
import { EmailRow, PhoneRow } from '../../components/contact-rows';
import { HistorySection } from '../../components/HistorySection';
import { MessageButton } from '../../components/MessageButton';
import { Card, RowsCard } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { CONTRACTOR_PILLS } from '../../utils/status-pills';
import { ReviewNote } from '../onboarding/ReviewNote';
import { SignatureRow } from '../onboarding/SignatureRow';
import { LicenseRow } from '../settings/LicenseScreen';
import { RenewalReviewCard, ReviewFooter } from './review-actions';

const LICENSE_LOOKUP_URL =
  'https://www.cslb.ca.gov/OnlineServices/CheckLicenseII/CheckLicense.aspx';

function ContractorBody({ shop }: { shop: RouteOutput<'getContractor'> }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollBody>
      {shop.otherLicenseHolders.map((holder) => (
        <Notice
          key={holder.id}
          tone="bad"
          message={`${getShopName(holder)} (${CONTRACTOR_PILLS[holder.status].label.toLowerCase()}) has the same license number.`}
          action={{
            label: 'Open',
            onPress: () => navigation.push('Contractor', { contractorId: holder.id }),
          }}
        />
      ))}
      <Card>
        <CardHeading title={getShopName(shop)} detail={shop.address}>
          <Pill {...CONTRACTOR_PILLS[shop.status]} />
        </CardHeading>
        {shop.ownerEmail ? <EmailRow email={shop.ownerEmail} /> : null}
        {shop.phone ? <PhoneRow phone={shop.phone} /> : null}
        <MessageButton label="Message shop" contractorId={shop.id} />
      </Card>
      <ReviewNote note={shop.reviewNote} />
      <Section title="Documents" icon="document-text">
        {shop.renewal && <RenewalReviewCard contractorId={shop.id} renewal={shop.renewal} />}
        <RowsCard>
          <LicenseRow shop={shop} />
          <ListRow
            icon="open"
            title="Look it up at the state board"
            detail="Wirehand doesn't check licenses automatically."
            onPress={() => openBrowserAsync(LICENSE_LOOKUP_URL)}
          />
          {shop.signature ? (
            <SignatureRow signature={shop.signature} />
          ) : (
            <ListRow icon="create" tone="waiting" title="Agreement not signed" />
          )}
          <ListRow
            icon="card"
            tone={shop.hasPaymentMethod ? 'good' : 'waiting'}
            title={shop.hasPaymentMethod ? 'Card on file' : 'No card on file'}
          />
        </RowsCard>
      </Section>
      <HistorySection entries={shop.history} />
    </ScrollBody>
  );
}

export function ContractorScreen({ contractorId }: ScreenParams<'Contractor'>): ReactElement {
  const contractorQuery = useContractor({ contractorId });
  const submittedAt = contractorQuery.data?.submittedAt;
  return (
    <Screen title="Contractor" subtitle={submittedAt && `Applied ${formatDate(submittedAt)}`}>
      <QueryView query={contractorQuery}>
        {(shop) => (
          <>
            <ContractorBody shop={shop} />
            <ReviewFooter shop={shop} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
