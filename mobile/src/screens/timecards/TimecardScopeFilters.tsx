import { addCalendarDays, formatDate, getWeekStart, type RouteInput } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useJobs } from '../../api/jobs';
import { useSession } from '../../api/session-context';
import { Chip, type Choice, ChoiceChips } from '../../components/ui/choices';
import { Dialog } from '../../components/ui/Dialog';
import { type DialogControls, useDialog } from '../../components/ui/DialogButton';
import { Row } from '../../components/ui/layout';

const SELECTABLE_WEEK_COUNT = 12;

type Scope = RouteInput<'getTimecardTotals'>;

interface FilterDialogProps extends DialogControls {
  title: string;
  choices: Choice<string | undefined>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function FilterDialog({
  title,
  choices,
  value,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  function selectValue(newValue: string | undefined): void {
    onClose();
    onChange(newValue);
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <ChoiceChips label={title} choices={choices} value={value} onChange={selectValue} />
    </Dialog>
  );
}

function JobFilterDialog(props: Omit<FilterDialogProps, 'title' | 'choices'>): ReactElement {
  const { data: liveJobs = [] } = useJobs({ filter: 'live' });
  const { data: closedJobs = [] } = useJobs({ filter: 'closed' });
  const choices = [...liveJobs, ...closedJobs].map(({ id, title, startDate }) => ({
    value: id,
    label: `${startDate ? formatDate(startDate, 'MMM d') : ''} · ${title}`,
  }));
  return (
    <FilterDialog
      {...props}
      title="Filter by job"
      choices={[{ value: undefined, label: 'All jobs' }, ...choices]}
    />
  );
}

export function TimecardScopeFilters({
  scope,
  onChange,
}: {
  scope: Scope;
  onChange: (scope: Scope) => void;
}): ReactElement {
  const { today } = useSession();
  const weekChoices = Array.from({ length: SELECTABLE_WEEK_COUNT }, (_value, index) => {
    const weekStart = addCalendarDays(getWeekStart(today), -7 * index);
    return { value: weekStart, label: `Week of ${formatDate(weekStart, 'MMM d')}` };
  });
  const [openJobDialog, jobDialog] = useDialog((controls) => (
    <JobFilterDialog
      {...controls}
      value={scope.jobId}
      onChange={(jobId) => onChange({ ...scope, jobId })}
    />
  ));
  const [openWeekDialog, weekDialog] = useDialog((controls) => (
    <FilterDialog
      {...controls}
      title="Filter by week"
      choices={[{ value: undefined, label: 'All weeks' }, ...weekChoices]}
      value={scope.weekStart}
      onChange={(weekStart) => onChange({ ...scope, weekStart })}
    />
  ));
  return (
    <Row wrap>
      <Chip
        role="button"
        icon="briefcase-outline"
        label={scope.jobId ? 'One job' : 'All jobs'}
        isSelected={scope.jobId !== undefined}
        onPress={openJobDialog}
      />
      <Chip
        role="button"
        icon="calendar-outline"
        label={scope.weekStart ? `Week of ${formatDate(scope.weekStart, 'MMM d')}` : 'All weeks'}
        isSelected={scope.weekStart !== undefined}
        onPress={openWeekDialog}
      />
      {jobDialog}
      {weekDialog}
    </Row>
  );
}
