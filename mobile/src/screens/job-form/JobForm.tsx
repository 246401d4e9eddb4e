import { formatMoney, MAX_TRAINEES_PER_JOB } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useSaveJob } from '../../api/jobs';
import { useSession } from '../../api/session-context';
import { CounterField } from '../../components/form/CounterField';
import { FormStatus } from '../../components/form/FormStatus';
import { MoneyField, TextField } from '../../components/form/text-fields';
import { submitForm } from '../../components/form/use-schema-form';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Footer } from '../../components/ui/Footer';
import { Grid } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Section } from '../../components/ui/Section';
import { showSuccessToast } from '../../services/toasts';
import { PostingBlockedNotice } from '../jobs/PostingBlockedNotice';
import { CostEstimate } from './CostEstimate';
import { LocationCard } from './LocationCard';
import { ScheduleCard } from './ScheduleCard';
import type { JobFormState, JobFormValues } from './use-job-form';

interface JobFormProps {
  jobId: string;
  form: JobFormState;
  isPosted: boolean;
  onSaved: () => void;
}

export function JobForm({ jobId, form, isPosted, onSaved }: JobFormProps): ReactElement {
  const { platform, contractor } = useSession();
  const saveJob = useSaveJob();
  const { control } = form;

  function saveWithStatus(status: JobFormValues['status']): Promise<void> {
    form.setValue('status', status);
    return submitForm(form, async (values) => {
      await saveJob({ ...values, jobId });
      showSuccessToast(status === 'open' && !isPosted ? 'Job posted.' : 'Job saved.');
      onSaved();
    });
  }

  return (
    <>
      <ScrollBody>
        {!isPosted && <PostingBlockedNotice />}
        <Card>
          <TextField
            control={control}
            name="title"
            label="Title"
            placeholder="Office lighting retrofit"
          />
          <TextField
            control={control}
            name="details"
            label="Work details"
            placeholder="What will the trainee do?"
            multiline
          />
        </Card>
        <Section title="When" icon="calendar">
          <ScheduleCard form={form} />
        </Section>
        <Section title="Where" icon="location">
          <LocationCard form={form} />
        </Section>
        <Section title="Crew and rate" icon="people">
          <Card>
            <Grid>
              <CounterField
                control={control}
                name="traineesNeeded"
                label="Trainees needed"
                min={1}
                max={MAX_TRAINEES_PER_JOB}
              />
              <MoneyField
                control={control}
                name="rateCents"
                label="Hourly rate"
                hint={`From ${formatMoney(platform.minimumRateCents)}`}
              />
            </Grid>
          </Card>
          <CostEstimate form={form} />
        </Section>
        <Section title="Optional" icon="construct">
          <Card>
            <TextField
              control={control}
              name="ppe"
              label="Required PPE"
              placeholder="Hard hat, gloves, boots"
            />
            <TextField
              control={control}
              name="siteContact"
              label="Site contact"
              placeholder="Name and phone"
            />
            <TextField
              control={control}
              name="poNumber"
              label="PO number"
              hint="Printed on your invoices."
              autoCapitalize="characters"
            />
            <TextField
              control={control}
              name="notes"
              label="Notes"
              placeholder="Parking, gate code, what to bring"
              multiline
            />
          </Card>
        </Section>
        <Notice
          tone="info"
          message={
            isPosted
              ? 'Changing the dates, times, place or rate withdraws open offers.'
              : 'A posted job is a request. We cannot promise that it will be filled.'
          }
        />
      </ScrollBody>
      <Footer offlineAction="post">
        <FormStatus control={control} repeatsLoneError />
        <AppText variant="caption" color="secondary" align="center">
          Have one certified electrician on site per trainee.
        </AppText>
        <Grid gap={8}>
          {!isPosted && (
            <Button
              variant="tinted"
              label="Save draft"
              requiresConnection
              onPress={() => saveWithStatus('draft')}
            />
          )}
          <Button
            label={isPosted ? 'Save changes' : 'Post Job'}
            requiresConnection
            isDisabled={!isPosted && contractor?.isPostingBlocked}
            onPress={() => saveWithStatus('open')}
          />
        </Grid>
      </Footer>
    </>
  );
}
