import type { ReactElement } from 'react';
import { useTrainee } from '../../api/trainees';
import { PhoneRow } from '../../components/contact-rows';
import { HistorySection } from '../../components/HistorySection';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';
import { IconButton } from '../../components/ui/IconButton';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import type { ScreenParams } from '../../navigation/param-lists';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ELIGIBILITY_PILLS } from '../../utils/status-pills';
import { formatRate } from '../jobs/JobCard';
import { CompanionTokenSection } from './CompanionTokenSection';
import { DocumentsSection } from './DocumentsSection';
import { TimeOffSection } from './TimeOffSection';

export function TraineeScreen({ traineeId }: ScreenParams<'Trainee'>): ReactElement {
  const navigation = useAppNavigation();
  const traineeQuery = useTrainee({ traineeId });
  return (
    <Screen
      title="Trainee"
      actions={
        traineeQuery.data && (
          <IconButton
            isOnGradient
            icon="create-outline"
            label="Edit trainee"
            onPress={() => navigation.navigate('EditTrainee', { traineeId })}
          />
        )
      }
    >
      <QueryView query={traineeQuery}>
        {(trainee) => (
          <ScrollBody>
            <Card>
              <CardHeading
                leading={<Avatar name={trainee.name} size={48} />}
                title={trainee.name}
                detail={`Wage ${formatRate(trainee.hourlyPayRateCents)}`}
              >
                <Pill {...ELIGIBILITY_PILLS[trainee.eligibility]} />
              </CardHeading>
              {trainee.phone ? <PhoneRow phone={trainee.phone} /> : null}
            </Card>
            <DocumentsSection trainee={trainee} />
            <TimeOffSection trainee={trainee} />
            <CompanionTokenSection trainee={trainee} />
            <HistorySection entries={trainee.history} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
