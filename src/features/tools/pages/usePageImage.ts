import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { PixelRatio } from 'react-native';

import type { PageImage } from '@/bridge/engine/pdfOperations';
import { throwIfCancelled } from '@/domain/task';
import { useServices } from '@/runtime/RuntimeProvider';
import { renderPageImage } from '@/services/tools/renderPageImage';
import type { ToolInput } from '@/services/tools/toolInput';

/** How long the image of a page that has scrolled out of view stays in memory. */
const CACHE_DURATION_MS = 30_000;

/** A higher density doubles the rendering time, with little visible gain. */
const MAX_PIXEL_RATIO = 2;

// Requests wait here, where they can be dropped: cancelling one inside the engine restarts it.
const limitConcurrency = pLimit(3);

/** Renders a page for display at `width` points, unless the caller unmounts before its turn. */
export function usePageImage(
  input: ToolInput | null,
  pageNumber: number,
  width: number,
): UseQueryResult<PageImage> {
  const services = useServices();
  const widthPx = Math.ceil(width * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO));

  return useQuery({
    queryKey: ['toolPageImage', input?.uri, pageNumber, widthPx],
    queryFn: input
      ? ({ signal }) =>
          limitConcurrency(() => {
            throwIfCancelled(signal);
            return renderPageImage(services, { input, pageNumber, widthPx });
          })
      : skipToken,
    gcTime: CACHE_DURATION_MS,
  });
}
