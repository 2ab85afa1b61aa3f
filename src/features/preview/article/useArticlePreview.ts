import { skipToken, useQuery } from '@tanstack/react-query';

import type { ConversionSourceType } from '@/domain/conversionJob';
import { toAppError, type AppError } from '@/domain/errors';
import { useServices } from '@/runtime/RuntimeProvider';
import { useSettings } from '@/runtime/useSettings';
import { captureArticleSource, renderArticlePreview } from '@/services/article/articlePreview';
import type { PageClient } from '@/services/conversion/PageClient';

import { useDirectoryCleanup } from '../useDirectoryCleanup';

export interface ArticlePreview {
  /** The last rendered article; undefined until the first is ready. */
  uri: string | undefined;
  /** `uri` was rendered with earlier options. */
  isOutdated: boolean;
  error: AppError | null;
}

/** Renders the article of the document `documentId`, and again whenever its options change. */
export function useArticlePreview(
  page: PageClient,
  sourceType: ConversionSourceType,
  documentId: string | undefined,
): ArticlePreview {
  const services = useServices();
  const options = useSettings().articleOptions;

  const { data: source, error: captureError } = useQuery({
    queryKey: ['articleSource', documentId],
    queryFn: documentId
      ? ({ signal }) => captureArticleSource(services, { page, sourceType }, { signal })
      : skipToken,
  });
  const directoryUri = source?.pageCapture.directoryUri;
  useDirectoryCleanup(directoryUri);

  // Rendering is not cancelled: that would restart the engine, which takes longer than finishing.
  const {
    data: uri,
    isPlaceholderData: isOutdated,
    error: renderError,
  } = useQuery<string>({
    queryKey: ['articlePreview', directoryUri, options],
    queryFn: source ? () => renderArticlePreview(services, { source, options }) : skipToken,
    placeholderData: (previousUri) =>
      directoryUri && previousUri?.startsWith(directoryUri) ? previousUri : undefined,
  });

  const error = captureError ?? renderError;
  return { uri, isOutdated, error: error && toAppError(error) };
}
