import type { Services } from '../Services';
import { createTemporaryDirectory } from '../temporaryFiles';

/**
 * Creates a file for the share sheet or the print dialog, and returns its URI. Neither reports
 * when it has finished reading, so the file remains until the next launch.
 */
export async function createOutgoingFile(
  services: Services,
  fileName: string,
  writeFile: (outputUri: string) => Promise<void>,
): Promise<string> {
  const directoryUri = await createTemporaryDirectory(services);
  const outputUri = directoryUri + encodeURIComponent(fileName);
  try {
    await writeFile(outputUri);
    return outputUri;
  } catch (error) {
    await services.fileSystem.deleteDirectory(directoryUri);
    throw error;
  }
}
