import { DELETION_SCOPE } from '@wirehand/core';
import type { ReactElement } from 'react';
import { RowsCard } from '../../components/ui/Card';
import { CardHeading } from '../../components/ui/CardHeading';

export function DeletionScopeCard({ coversShop }: { coversShop: boolean }): ReactElement {
  return (
    <RowsCard>
      <CardHeading
        title="What is erased"
        detail={
          coversShop
            ? DELETION_SCOPE.erased
            : "This person's sign-in, name, email, messages, photos and notifications."
        }
      />
      <CardHeading
        title="What is kept"
        detail={
          coversShop
            ? DELETION_SCOPE.kept
            : "The shop's jobs, timecards and invoices, without this person's name."
        }
      />
    </RowsCard>
  );
}
