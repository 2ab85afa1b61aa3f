import { useEffect, useState } from 'react';

import { useAsyncAction } from '@/components/useAsyncAction';
import type { TaskOptions } from '@/domain/task';

export interface RunningTask {
  title: string;
  fraction: number | undefined;
  cancel: () => void;
}

type TaskOperation = (task: TaskOptions) => Promise<void>;

interface PreviewTask {
  runningTask: RunningTask | null;
  /** Does nothing while another task runs. A failure is shown in a toast. */
  runTask: (title: string, operation: TaskOperation) => void;
}

/** Runs the operation behind the Preview's progress overlay, and cancels it on unmount. */
export function usePreviewTask(): PreviewTask {
  const [task, setTask] = useState<Omit<RunningTask, 'fraction'> | null>(null);
  const [fraction, setFraction] = useState<number>();
  useEffect(() => task?.cancel, [task]);

  const { run } = useAsyncAction(async (title: string, operation: TaskOperation) => {
    const controller = new AbortController();
    setFraction(undefined);
    setTask({ title, cancel: () => controller.abort() });
    try {
      await operation({ signal: controller.signal, onProgress: setFraction });
    } finally {
      setTask(null);
    }
  });

  return { runningTask: task && { ...task, fraction }, runTask: run };
}
