import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Upload } from '../../api/client';
import type { PickedFile } from '../../services/files/pick-file';
import { UserFacingError } from '../../utils/errors';
import { FormDialog, type FormDialogProps } from '../form/form-dialogs';
import { FilePicker } from './FilePicker';
import { UploadProgress, useUploadProgress } from './upload-progress';

interface UploadDialogProps<Values extends FieldValues, Output extends FieldValues> extends Omit<
  FormDialogProps<Values, Output>,
  'onSubmit'
> {
  onSubmit: (values: Output, upload: Upload) => Promise<unknown>;
}

/** A form dialog whose values are sent together with one file. */
export function UploadDialog<Values extends FieldValues, Output extends FieldValues>({
  onSubmit,
  children,
  ...dialogProps
}: UploadDialogProps<Values, Output>): ReactElement {
  const [file, setFile] = useState<PickedFile>();
  const [fraction, runUpload] = useUploadProgress();

  async function submitWithFile(values: Output): Promise<void> {
    if (!file) throw new UserFacingError('Choose a file.');
    await runUpload(file, (upload) => onSubmit(values, upload));
  }
  return (
    <FormDialog {...dialogProps} onSubmit={submitWithFile}>
      {children}
      <FilePicker title={file?.name ?? 'Add the file'} onPick={(upload) => setFile(upload.file)} />
      <UploadProgress fraction={fraction} />
    </FormDialog>
  );
}
