import {
  type ContractorStatus,
  type ContractorSummary,
  formatDate,
  getShopName,
} from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { useContractorCounts, useContractors } from '../../api/contractors';
import { Card } from '../../components/ui/Card';
import { type Choice, ChoiceTiles } from '../../components/ui/choices';
import { FactBand } from '../../components/ui/facts';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { NO_SEARCH_RESULTS, useSearchInput } from '../../components/ui/use-search-input';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { CONTRACTOR_PILLS } from '../../utils/status-pills';

const STATUS_TILES: Choice<ContractorStatus>[] = [
  { value: 'pending_review', label: 'To review', icon: 'hourglass' },
  { value: 'changes_requested', label: 'Sent back', icon: 'create' },
  { value: 'approved', label: 'Approved', icon: 'checkmark-circle' },
  { value: 'suspended', label: 'Suspended', icon: 'lock-closed' },
  { value: 'onboarding', label: 'Setting up', icon: 'construct' },
];

function ContractorCard({ contractor }: { contractor: ContractorSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { licenseNo, licenseExpiry } = contractor;
  return (
    <Card onPress={() => navigation.navigate('Contractor', { contractorId: contractor.id })}>
      <ListRow
        leading={<IconTile icon="business" gradient="brand" />}
        title={getShopName(contractor)}
        detail={contractor.ownerEmail}
      >
        <Pill {...CONTRACTOR_PILLS[contractor.status]} />
        {contractor.hasRenewal && <Pill tone="waiting" label="Renewal to review" />}
      </ListRow>
      {licenseNo && licenseExpiry ? (
        <FactBand
          facts={[
            { label: 'C-10 license', value: licenseNo },
            { label: 'Expires', value: formatDate(licenseExpiry) },
          ]}
        />
      ) : null}
    </Card>
  );
}

export function QueueScreen(): ReactElement {
  const [status, setStatus] = useState<ContractorStatus>('pending_review');
  const [search, searchInput] = useSearchInput('Search name, license or email');
  const contractorsQuery = useContractors(search ? { search } : { status });
  const { data: counts } = useContractorCounts({});
  const choices = STATUS_TILES.map((tile) => ({
    ...tile,
    tone: CONTRACTOR_PILLS[tile.value].tone,
    figure: counts && (counts[tile.value] ?? 0),
  }));
  return (
    <Screen title="Queue" subtitle="Contractor accounts">
      <PagedList
        query={contractorsQuery}
        renderItem={(contractor) => <ContractorCard contractor={contractor} />}
        header={
          <>
            {searchInput}
            {!search && (
              <ChoiceTiles label="Status" choices={choices} value={status} onChange={setStatus} />
            )}
          </>
        }
        empty={
          search
            ? NO_SEARCH_RESULTS
            : { icon: 'business', title: 'No shops here', message: 'Choose another status above.' }
        }
      />
    </Screen>
  );
}
