import type { Eligibility, TraineeSummary } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { useSession } from '../../api/session-context';
import { useTrainees } from '../../api/trainees';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ChoiceChips } from '../../components/ui/choices';
import { ListRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Screen } from '../../components/ui/Screen';
import { NO_SEARCH_RESULTS, useSearchInput } from '../../components/ui/use-search-input';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ELIGIBILITY_PILLS } from '../../utils/status-pills';
import { formatRate } from '../jobs/JobCard';
import { ELIGIBILITY_CHOICES } from './trainee-form-screens';

function TraineeCard({ trainee }: { trainee: TraineeSummary }): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useSession();
  const hasExpiredCertificate =
    trainee.certificatesValidThrough !== null && trainee.certificatesValidThrough < today;
  return (
    <Card onPress={() => navigation.navigate('Trainee', { traineeId: trainee.id })}>
      <ListRow
        leading={<Avatar name={trainee.name} />}
        title={trainee.name}
        trailing={<AppText color="secondary">{formatRate(trainee.hourlyPayRateCents)}</AppText>}
      >
        <Pill {...ELIGIBILITY_PILLS[trainee.eligibility]} />
        {!trainee.safetyCourseDoneOn && <Pill tone="waiting" label="No safety course" />}
        {hasExpiredCertificate && <Pill tone="bad" label="Certificate expired" />}
      </ListRow>
    </Card>
  );
}

export function TraineesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [eligibility, setEligibility] = useState<Eligibility>();
  const [search, searchInput] = useSearchInput('Search trainees');
  const traineesQuery = useTrainees({ search, eligibility });
  return (
    <Screen title="Trainees">
      <PagedList
        query={traineesQuery}
        renderItem={(trainee) => <TraineeCard trainee={trainee} />}
        empty={
          search
            ? NO_SEARCH_RESULTS
            : {
                icon: 'school',
                title: 'No trainees here',
                message: 'Add a trainee, then verify their documents.',
              }
        }
        floatingAction={{ label: 'Add trainee', onPress: () => navigation.navigate('AddTrainee') }}
        header={
          <>
            {searchInput}
            <ChoiceChips
              label="Show"
              choices={[{ value: undefined, label: 'All' }, ...ELIGIBILITY_CHOICES]}
              value={eligibility}
              onChange={setEligibility}
            />
          </>
        }
      />
    </Screen>
  );
}
