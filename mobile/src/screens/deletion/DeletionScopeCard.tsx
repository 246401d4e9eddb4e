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
            : "The account's sign-in, name, email, messages, photos and notifications."
        }
      />
      <CardHeading
        title="What is kept"
        detail={
          coversShop
            ? DELETION_SCOPE.kept
            : "The shop's jobs, timecards, dispute notes and invoices, with the name removed."
        }
      />
    </RowsCard>
  );
}
