import { type AssignmentView, type JobDetail, LIVE_JOB_STATUSES } from '@wirehand/core';
import { type ReactElement, useState } from 'react';
import { useHasAccess, useSession } from '../../api/session-context';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card, RowsCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { useAppNavigation, useOpenTab } from '../../navigation/use-app-navigation';
import { ASSIGNMENT_PILLS, ATTENDANCE_PILLS, ELIGIBILITY_PILLS } from '../../utils/status-pills';
import { OfferActions } from '../matching/OfferActions';
import { AssignmentActions } from './AssignmentActions';

function AssignmentCard({
  job,
  assignment,
}: {
  job: JobDetail;
  assignment: AssignmentView;
}): ReactElement {
  const { traineeName, status, eligibility, attendance, endReason } = assignment;
  const isAdmin = useHasAccess('admin');
  const navigation = useAppNavigation();
  const [areActionsVisible, setAreActionsVisible] = useState(false);
  const isOffer = status === 'offered';
  return (
    <Card>
      <ListRow leading={<Avatar name={traineeName} />} title={traineeName} detail={endReason}>
        <Pill {...ASSIGNMENT_PILLS[status]} />
        <Pill {...ELIGIBILITY_PILLS[eligibility]} />
        {attendance && <Pill {...ATTENDANCE_PILLS[attendance]} />}
      </ListRow>
      {isAdmin && isOffer ? (
        <OfferActions assignmentId={assignment.id} />
      ) : (
        (isOffer || assignment.wasAccepted) && (
          <Row>
            <Column fill>
              <Button
                variant="tinted"
                icon="document-text-outline"
                label="Documents"
                accessibilityLabel={`Documents of ${traineeName}`}
                onPress={() =>
                  navigation.navigate('TraineeDocuments', { traineeId: assignment.traineeId })
                }
              />
            </Column>
            {assignment.wasAccepted && (
              <IconButton
                icon={areActionsVisible ? 'chevron-up' : 'ellipsis-horizontal'}
                label={`More for ${traineeName}`}
                onPress={() => setAreActionsVisible(!areActionsVisible)}
              />
            )}
          </Row>
        )
      )}
      {areActionsVisible && <AssignmentActions job={job} assignment={assignment} />}
    </Card>
  );
}

export function SeatsSection({ job }: { job: JobDetail }): ReactElement {
  const openTab = useOpenTab();
  const { today } = useSession();
  const isStaffing =
    LIVE_JOB_STATUSES.includes(job.status) && job.endDate !== null && job.endDate >= today;
  const emptySeatCount = isStaffing ? job.traineesNeeded - job.filledSeatCount : 0;
  const hasWork = job.assignments.some(
    ({ wasAccepted, status }) => wasAccepted && status !== 'accepted',
  );
  const timecardsAction = {
    label: 'Timecards',
    onPress: () =>
      openTab('Timecards', {
        jobId: job.id,
        filter: job.status === 'completed' ? 'approved' : 'pending',
      }),
  };
  return (
    <Section title="Trainees" icon="people" action={hasWork ? timecardsAction : undefined}>
      {job.assignments.map((assignment) => (
        <AssignmentCard key={assignment.id} job={job} assignment={assignment} />
      ))}
      {emptySeatCount > 0 && (
        <RowsCard>
          {Array.from({ length: emptySeatCount }, (_value, index) => (
            <ListRow
              key={index}
              icon="hourglass-outline"
              tone="waiting"
              title="Awaiting trainee"
              detail={`Seat ${job.filledSeatCount + index + 1} of ${job.traineesNeeded}`}
            />
          ))}
        </RowsCard>
      )}
      {!isStaffing && job.assignments.length === 0 && (
        <AppText color="secondary">No trainee was assigned.</AppText>
      )}
    </Section>
  );
}
