import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { ArchivePage } from '@/bridge/engine/importOperations';
import { playErrorHaptic } from '@/components/haptics';
import { showErrorToast } from '@/components/toasts';
import { useAsyncAction } from '@/components/useAsyncAction';
import { toAppError, type AppError } from '@/domain/errors';
import { getFileNameFromUri } from '@/domain/importedFile';
import { useAdapters, useServices } from '@/runtime/RuntimeProvider';
import { importFile, type ImportRequest, type ImportResult } from '@/services/import/importFile';

/** Most imports end sooner, and then no progress screen flashes. */
const PROGRESS_DELAY_MS = 300;

type ImportState =
  | { status: 'idle' }
  | { status: 'importing'; fileName: string }
  | { status: 'choosingEntry'; fileName: string; pages: ArchivePage[] }
  | { status: 'failed'; fileName: string; error: AppError };

interface FileImport {
  state: ImportState;
  pickFile: () => void;
  /** Takes ownership of the temporary file at `request.uri`, and replaces any current import. */
  startImport: (request: ImportRequest) => void;
  chooseEntry: (entryPath: string) => void;
  /** Cancels the current import, or dismisses its error. */
  closeImport: () => void;
}

interface ActiveImport {
  request: ImportRequest;
  controller: AbortController;
}

export function useFileImport(): FileImport {
  const services = useServices();
  const { documentPicker } = useAdapters();
  const navigation = useNavigation();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const activeImportRef = useRef<ActiveImport | null>(null);

  function closeImport(): void {
    const activeImport = activeImportRef.current;
    activeImportRef.current = null;
    setState({ status: 'idle' });
    if (!activeImport) return;
    activeImport.controller.abort();
    services.fileSystem.deleteFile(activeImport.request.uri).catch(showErrorToast);
  }

  function showResult(result: ImportResult, fileName: string): void {
    if (result.type === 'entryChoice') {
      setState({ status: 'choosingEntry', fileName, pages: result.entries });
      return;
    }
    closeImport();
    if (result.type === 'job') navigation.navigate('Preview', { jobId: result.job.id });
    else navigation.navigate('Viewer', { documentId: result.document.id });
  }

  async function runImport({ request, controller: { signal } }: ActiveImport): Promise<void> {
    const fileName = request.name ?? getFileNameFromUri(request.uri);
    const progressTimer = setTimeout(() => {
      if (!signal.aborted) setState({ status: 'importing', fileName });
    }, PROGRESS_DELAY_MS);
    try {
      const result = await importFile(services, request, { signal });
      if (!signal.aborted) showResult(result, fileName);
    } catch (error) {
      if (signal.aborted) return;
      closeImport();
      playErrorHaptic();
      setState({ status: 'failed', fileName, error: toAppError(error) });
    } finally {
      clearTimeout(progressTimer);
    }
  }

  function startImport(request: ImportRequest): void {
    closeImport();
    activeImportRef.current = { request, controller: new AbortController() };
    void runImport(activeImportRef.current);
  }

  const chooseAction = useAsyncAction(async (entryPath: string) => {
    if (!activeImportRef.current) return;
    const { request, controller } = activeImportRef.current;
    setState({ status: 'idle' });
    await runImport({ request: { ...request, entryPath }, controller });
  });

  const pickAction = useAsyncAction(async () => {
    // MHTML has no consistent MIME type, so every file is offered and then validated.
    const [file] = await documentPicker.pickFiles({ mimeType: '*/*', allowsMultiple: false });
    if (file) startImport(file);
  });

  return {
    state,
    pickFile: pickAction.run,
    startImport,
    chooseEntry: chooseAction.run,
    closeImport,
  };
}
