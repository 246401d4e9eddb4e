import type { FileReference } from '@wirehand/core';
import type { ReactElement } from 'react';
import { useDialog } from '../ui/DialogButton';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { FileViewer } from './FileViewer';
import { RemoteImage } from './RemoteImage';

/** A row that previews a stored file and opens it at full size. */
export function FileRow({
  file,
  detail = file.name,
  ...rowProps
}: { file: FileReference } & Pick<ListRowProps, 'title' | 'detail' | 'children'>): ReactElement {
  const [openViewer, viewer] = useDialog((controls) => <FileViewer file={file} {...controls} />);
  const preview = file.contentType.startsWith('image/') ? (
    <RemoteImage file={file} size={40} />
  ) : (
    <IconTile icon="document-text" />
  );
  return (
    <>
      <ListRow {...rowProps} detail={detail} leading={preview} onPress={openViewer} />
      {viewer}
    </>
  );
}
