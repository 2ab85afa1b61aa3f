import type { PickedFile } from '@/adapters/deviceApis';
import { useAsyncAction } from '@/components/useAsyncAction';
import { useAdapters } from '@/runtime/RuntimeProvider';

/** Returns a function that opens the system picker. `onPick` is not called if the user cancels. */
export function useImportPicker(onPick: (file: PickedFile) => void): () => void {
  const { documentPicker } = useAdapters();
  return useAsyncAction(async () => {
    // MHTML has no consistent MIME type, so every file is offered and then validated.
    const [file] = await documentPicker.pickFiles({ mimeType: '*/*', allowsMultiple: false });
    if (file) onPick(file);
  }).run;
}
