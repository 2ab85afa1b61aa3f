import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { AppError } from '@/domain/errors';
import { useServices } from '@/runtime/RuntimeProvider';
import { openAnnotationDraft, type AnnotationDraft } from '@/services/annotations/annotationDraft';
import { createDocumentInput } from '@/services/tools/toolInput';

/** Opens a document for annotation, and deletes its temporary files when the caller unmounts. */
export function useAnnotationDraft(
  documentId: string,
  password: string | undefined,
): UseQueryResult<AnnotationDraft> {
  const services = useServices();
  const query = useQuery({
    queryKey: ['annotationDraft', documentId],
    async queryFn({ signal }) {
      const document = await services.documents.getDocument(documentId);
      if (!document) throw new AppError('documentNotFound', `no row has documentId ${documentId}`);
      const input = { ...createDocumentInput(services, document), password };
      return openAnnotationDraft(services, input, { signal });
    },
  });

  const directoryUri = query.data?.directoryUri;
  useEffect(() => {
    if (directoryUri) return () => void services.fileSystem.deleteDirectory(directoryUri);
  }, [services, directoryUri]);

  return query;
}
