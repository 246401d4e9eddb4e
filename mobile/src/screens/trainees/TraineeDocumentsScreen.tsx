import type { ReactElement } from 'react';
import { useTraineeCredentials } from '../../api/trainees';
import { SafetyCourseLink } from '../../components/SafetyCourseLink';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card, RowsCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import type { ScreenParams } from '../../navigation/param-lists';
import { ELIGIBILITY_PILLS } from '../../utils/status-pills';
import { DocumentRow, SafetyCourseRow, VerificationPill } from './DocumentRow';

export function TraineeDocumentsScreen({
  traineeId,
}: ScreenParams<'TraineeDocuments'>): ReactElement {
  const credentialsQuery = useTraineeCredentials({ traineeId });
  return (
    <Screen title="Trainee documents">
      <QueryView query={credentialsQuery}>
        {({ name, eligibility, safetyCourseDoneOn, documents }) => (
          <ScrollBody>
            <Card style={{ alignItems: 'center' }}>
              <Avatar name={name} size={64} />
              <AppText variant="number" align="center">
                {name}
              </AppText>
              <Pill {...ELIGIBILITY_PILLS[eligibility]} />
            </Card>
            <RowsCard>
              <SafetyCourseRow doneOn={safetyCourseDoneOn} />
              {!documents.some(({ kind }) => kind === 'id') && (
                <ListRow
                  icon="id-card"
                  title="ID check"
                  detail="No ID on file"
                  trailing={<VerificationPill isVerified={false} />}
                />
              )}
              {documents.map((document) => (
                <DocumentRow key={document.id} document={document} />
              ))}
            </RowsCard>
            <SafetyCourseLink />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
