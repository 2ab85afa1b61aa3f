import { useEffect } from 'react';

import { showErrorToast } from '@/components/toasts';
import { useServices } from '@/runtime/RuntimeProvider';

/** Deletes a temporary directory when another replaces it or the component unmounts. */
export function useDirectoryCleanup(directoryUri: string | null | undefined): void {
  const { fileSystem } = useServices();
  useEffect(() => {
    if (!directoryUri) return undefined;
    return () => void fileSystem.deleteDirectory(directoryUri).catch(showErrorToast);
  }, [fileSystem, directoryUri]);
}
