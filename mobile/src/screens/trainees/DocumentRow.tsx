import { type DocumentKind, formatDate, type TraineeDocumentView } from '@wirehand/core';
import type { ReactElement } from 'react';
import { FileRow } from '../../components/files/FileRow';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  id: 'ID check',
  certificate: 'Certificate',
  safety_course: 'Safety course',
};

export function VerificationPill({ isVerified }: { isVerified: boolean }): ReactElement {
  return isVerified ? (
    <Pill tone="good" icon="checkmark" label="Verified" />
  ) : (
    <Pill tone="waiting" label="Pending" />
  );
}

export function DocumentRow({ document }: { document: TraineeDocumentView }): ReactElement {
  const { title, file, expiresOn, isExpired } = document;
  const expiry = expiresOn && `${isExpired ? 'expired' : 'expires'} ${formatDate(expiresOn)}`;
  const detail = [DOCUMENT_KIND_LABELS[document.kind], expiry].filter(Boolean).join(' · ');
  const pill = isExpired ? (
    <Pill tone="bad" label="Expired" />
  ) : (
    <VerificationPill isVerified={document.verified} />
  );
  return file ? (
    <FileRow title={title} detail={detail} file={file}>
      {pill}
    </FileRow>
  ) : (
    <ListRow icon="id-card" title={title} detail={detail}>
      {pill}
    </ListRow>
  );
}

export function SafetyCourseRow({ doneOn }: { doneOn: string | null }): ReactElement {
  return (
    <ListRow
      icon="school"
      title="Safety course"
      detail={doneOn ? `Completed ${formatDate(doneOn)}` : 'Not completed'}
      trailing={<VerificationPill isVerified={doneOn !== null} />}
    />
  );
}
