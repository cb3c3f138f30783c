import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { KeyImportOptions } from '@netrota/core/api/answerKeys';
import type { RosterOptions } from '@netrota/core/api/importRoster';
import type { ResultOptions } from '@netrota/core/api/imports';
import { MAX_UPLOAD_BYTES } from '@netrota/core/api/schemas';
import type { PickedFile } from '../../services/platformServices';
import { RequestError } from '../../services/RequestError';
import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

export type ImportOptions = ResultOptions & RosterOptions & KeyImportOptions & { opticalLayout?: string };

interface Upload {
  file: PickedFile;
  options: ImportOptions;
}

export type ImportPreview<Outcome> = Upload & { outcome: Outcome };

type FileSender<Outcome> = (input: {
  file: PickedFile;
  body: ImportOptions;
  query?: { dryRun: string };
  onUploadProgress?: (fraction: number) => void;
}) => Promise<Outcome>;

export interface FileImport<Outcome> {
  /** The last successful preview. Its `options` include a change that is still being sent. */
  preview: ImportPreview<Outcome> | null;
  /** Set while a newly picked file is being sent and read. */
  progress: { fileName: string; fraction: number } | null;
  /** Why the last picked file was refused. */
  fileError: Error | null;
  isBusy: boolean;
  pickFile: (onPreviewed: () => void) => void;
  changeOptions: (options: ImportOptions, onPreviewed?: () => void) => void;
  /** `finalOptions` are choices that need no new preview. */
  importFile: (onImported: (outcome: Outcome) => void, finalOptions?: ImportOptions) => void;
}

/** The server keeps no upload, so each preview and the import send the file with the admin's choices so far. */
export function useFileImport<Outcome>(sendFile: FileSender<Outcome>): FileImport<Outcome> {
  const { filePicker } = useServices();
  const queryClient = useQueryClient();
  const [preview, setPreview] = useState<ImportPreview<Outcome> | null>(null);
  const [progress, setProgress] = useState<FileImport<Outcome>['progress']>(null);

  async function loadPreview(
    { file, options }: Upload,
    onUploadProgress?: (fraction: number) => void,
  ): Promise<void> {
    const outcome = await sendFile({ file, body: options, query: { dryRun: 'true' }, onUploadProgress });
    setPreview({ file, options, outcome });
  }

  const fileMutation = useMutation({
    mutationFn: async (onPreviewed: () => void) => {
      const file = await filePicker.pickFile();
      if (!file) return;
      if ((file.sizeBytes ?? 0) > MAX_UPLOAD_BYTES) throw new RequestError('spreadsheet_too_large', null);
      setProgress({ fileName: file.name, fraction: 0 });
      await loadPreview({ file, options: {} }, (fraction) => setProgress({ fileName: file.name, fraction }));
      onPreviewed();
    },
    onSettled: () => setProgress(null),
  });
  const optionsMutation = useMutation({
    mutationFn: (upload: Upload) => loadPreview(upload),
    // Mutations of one scope run in order, so an earlier preview never replaces a later one.
    scope: { id: 'importOptions' },
    onError: (error) => showErrorToast(error),
  });
  const importMutation = useMutation({
    mutationFn: ({ file, options }: Upload) => sendFile({ file, body: options }),
    onSuccess: () => void queryClient.invalidateQueries(),
    onError: (error) => showErrorToast(error),
  });

  return {
    preview: preview && optionsMutation.isPending ? { ...preview, ...optionsMutation.variables } : preview,
    progress: fileMutation.isPending ? progress : null,
    fileError: fileMutation.error,
    isBusy: fileMutation.isPending || optionsMutation.isPending || importMutation.isPending,
    pickFile: fileMutation.mutate,
    changeOptions: (options, onSuccess) => {
      if (preview) optionsMutation.mutate({ file: preview.file, options }, { onSuccess });
    },
    importFile: (onSuccess, finalOptions) => {
      if (!preview) return;
      importMutation.mutate(
        { file: preview.file, options: { ...preview.options, ...finalOptions } },
        { onSuccess },
      );
    },
  };
}
