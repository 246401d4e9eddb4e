import {
  DOCUMENT_KINDS,
  routes,
  type TraineeDetail,
  type TraineeDocumentView,
} from '@wirehand/core';
import type { ReactElement } from 'react';
import {
  useDeleteTraineeDocument,
  useUploadTraineeDocument,
  useVerifyTraineeDocument,
} from '../../api/trainees';
import { UploadDialog } from '../../components/files/UploadDialog';
import { ChoiceField } from '../../components/form/ChoiceField';
import { ConfirmDialog } from '../../components/form/form-dialogs';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/text-fields';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { Button } from '../../components/ui/Button';
import { RowsCard } from '../../components/ui/Card';
import { type DialogControls, useDialog } from '../../components/ui/DialogButton';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/layout';
import { Section } from '../../components/ui/Section';
import { DOCUMENT_KIND_LABELS, DocumentRow, SafetyCourseRow } from './DocumentRow';

const KIND_CHOICES = DOCUMENT_KINDS.map((value) => ({ value, label: DOCUMENT_KIND_LABELS[value] }));

function UploadDocumentDialog({
  traineeId,
  onClose,
}: { traineeId: string } & DialogControls): ReactElement {
  const uploadDocument = useUploadTraineeDocument();
  const form = useSchemaForm(routes.uploadTraineeDocument.input, {
    traineeId,
    kind: 'certificate',
    title: '',
    expiresOn: null,
  });
  return (
    <UploadDialog
      title="Upload a document"
      submitLabel="Upload"
      form={form}
      onSubmit={uploadDocument}
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="kind" label="Kind" choices={KIND_CHOICES} />
      <TextField
        control={form.control}
        name="title"
        label="Name"
        hint="A renewal must have the same name as the old certificate."
      />
      <PickerField
        control={form.control}
        name="expiresOn"
        label="Expires (optional)"
        mode="date"
        isClearable
      />
    </UploadDialog>
  );
}

function ManagedDocument({ document }: { document: TraineeDocumentView }): ReactElement {
  const { id: documentId, title } = document;
  const verifyDocument = useVerifyTraineeDocument();
  const deleteDocument = useDeleteTraineeDocument();
  const [openDeleteDialog, deleteDialog] = useDialog((controls) => (
    <ConfirmDialog
      {...controls}
      title={`Delete ${title}?`}
      message="The file is erased for good."
      submitLabel="Delete"
      tone="bad"
      onSubmit={() => deleteDocument({ documentId })}
    />
  ));
  return (
    <Column gap={8}>
      <Row>
        <Column fill>
          <DocumentRow document={document} />
        </Column>
        <IconButton icon="trash-outline" label={`Delete ${title}`} onPress={openDeleteDialog} />
      </Row>
      {!document.verified && (
        <Button
          variant="tinted"
          tone="good"
          label="Verify"
          accessibilityLabel={`Verify ${title}`}
          requiresConnection
          onPress={() => verifyDocument({ documentId })}
        />
      )}
      {deleteDialog}
    </Column>
  );
}

export function DocumentsSection({ trainee }: { trainee: TraineeDetail }): ReactElement {
  const [openUploadDialog, uploadDialog] = useDialog((controls) => (
    <UploadDocumentDialog {...controls} traineeId={trainee.id} />
  ));
  return (
    <Section
      title="Documents"
      icon="document-text"
      action={{
        label: 'Upload',
        accessibilityLabel: 'Upload a document',
        requiresConnection: true,
        onPress: openUploadDialog,
      }}
    >
      <RowsCard>
        <SafetyCourseRow doneOn={trainee.safetyCourseDoneOn} />
        {trainee.documents.map((document) => (
          <ManagedDocument key={document.id} document={document} />
        ))}
      </RowsCard>
      {uploadDialog}
    </Section>
  );
}
