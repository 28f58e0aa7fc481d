import { useState } from 'react';
import type { LocalFile } from '../../device/device';
import { useUploadNoteFileMutation } from '../../services/notes';

/** Holds a picked file. It is uploaded on save, so a discarded note leaves nothing on the server. */
export function useNoteAttachment() {
  const [file, setFile] = useState<LocalFile | null>(null);
  const [uploadNoteFile, lastUpload] = useUploadNoteFileMutation();

  /** Resolves to the stored file's id, or to null without a file. A repeat uploads nothing. */
  async function uploadFile(): Promise<string | null> {
    if (!file) return null;
    if (lastUpload.data && lastUpload.originalArgs?.file === file) return lastUpload.data.fileId;
    const { fileId } = await uploadNoteFile({ file }).unwrap();
    return fileId;
  }

  return { file, setFile, uploadFile };
}
