import { useEffect, useEffectEvent, useState } from 'react';

import type { RootStackParamList } from '@/domain/routes';
import { useServices } from '@/runtime/RuntimeProvider';
import { runBestEffort } from '@/services/documents/cleanup';
import type { ToolInput } from '@/services/tools/toolInput';

import { useCancellableTask, type TaskState } from '../flow/useCancellableTask';
import { acceptsMultipleInputs } from '../toolCatalog';
import { openSelection, type InputSelection, type RejectedFile } from './openSelection';

interface InputOpening {
  state: TaskState;
  /** Whether opening the route's own selection has ended. */
  isInitialized: boolean;
  /** Only picked files take long enough to open for progress to be shown. */
  isReadingFiles: boolean;
  rejectedFiles: RejectedFile[];
  /** Adds to the inputs of a tool that takes several, and otherwise replaces the input. */
  start: (selection: InputSelection) => void;
  cancel: () => void;
  clearRejectedFiles: () => void;
}

interface ToolInputs {
  inputs: ToolInput[];
  setInputs: (inputs: ToolInput[]) => void;
  opening: InputOpening;
}

// A double tap on the closing sheet confirms the same documents twice.
function appendInputs(inputs: ToolInput[], addedInputs: ToolInput[]): ToolInput[] {
  const uris = new Set(inputs.map(({ uri }) => uri));
  return [...inputs, ...addedInputs.filter(({ uri }) => !uris.has(uri))];
}

/** Holds a tool's inputs. The picker's copies of files are deleted when the caller unmounts. */
export function useToolInputs({
  toolId,
  documentIds = [],
  pickedFiles = [],
  password,
}: RootStackParamList['Tool']): ToolInputs {
  const services = useServices();
  const task = useCancellableTask();
  const [inputs, setInputs] = useState<ToolInput[]>([]);
  const [rejectedFiles, setRejectedFiles] = useState<RejectedFile[]>([]);
  const [isInitialized, setIsInitialized] = useState(false);
  const [isReadingFiles, setIsReadingFiles] = useState(false);
  const [pickedFileUris] = useState(() => new Set<string>());

  function startOpening(selection: InputSelection): void {
    selection.pickedFiles.forEach(({ uri }) => pickedFileUris.add(uri));
    task.start(async ({ signal }) => {
      setIsReadingFiles(selection.pickedFiles.length > 0);
      try {
        const opened = await openSelection(services, selection, signal);
        setRejectedFiles(opened.rejectedFiles);
        if (acceptsMultipleInputs(toolId))
          setInputs((current) => appendInputs(current, opened.inputs));
        else if (opened.inputs.length > 0) setInputs(opened.inputs);
      } finally {
        setIsReadingFiles(false);
        setIsInitialized(true);
      }
    });
  }

  const openRouteSelection = useEffectEvent(() =>
    startOpening({ documentIds, pickedFiles, password }),
  );
  useEffect(() => {
    openRouteSelection();
    return () =>
      pickedFileUris.forEach(
        (uri) => void runBestEffort(() => services.fileSystem.deleteFile(uri)),
      );
  }, [pickedFileUris, services]);

  const opening = {
    state: task.state,
    isInitialized,
    isReadingFiles,
    rejectedFiles,
    start: startOpening,
    cancel: task.cancel,
    clearRejectedFiles: () => setRejectedFiles([]),
  };
  return { inputs, setInputs, opening };
}
