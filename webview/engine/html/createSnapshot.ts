import type { ProgressReporter } from '@/bridge/engine/engineApi';
import type { SnapshotRequest, SnapshotResult } from '@/bridge/engine/htmlOperations';
import { MAX_SNAPSHOT_BYTES } from '@/domain/capture';
import { getContentSize, getPrintSize, MM_PER_INCH } from '@/domain/pageGeometry';
import type { ConversionWarning } from '@/domain/warnings';

import { hasTagName } from '../../dom/elements';
import { EMBED_LINK_ATTRIBUTE } from '../../dom/markers';
import { writeTextFile } from '../files';
import { embedImages } from './images/embedImages';
import type { SnapshotImages } from './images/loadImages';
import { measureImages } from './images/measureImages';
import { inlineResources } from './inline/inlineResources';
import { applyLayout } from './layout/applyLayout';
import type { Box } from './layout/boxes';
import { MeasuringFrame } from './layout/MeasuringFrame';
import { serializeSnapshot } from './serializeSnapshot';
import { EMPTY_URL } from '../../dom/urls';

function isMissingImage({ element }: Box): boolean {
  return hasTagName(element, 'img') && element.getAttribute('src') === EMPTY_URL && !element.srcset;
}

function isEmbedLink({ element }: Box): boolean {
  return element.hasAttribute(EMBED_LINK_ATTRIBUTE);
}

export async function createSnapshot(
  { capture, layout, outputUri }: SnapshotRequest,
  reportProgress: ProgressReporter,
): Promise<SnapshotResult> {
  const frame = new MeasuringFrame(getPrintSize(layout));
  const images: SnapshotImages = new Map();
  try {
    const inlined = await inlineResources(capture, (query) => frame.matchesQuery(query), images);
    await frame.loadHtml(inlined.html);
    const { printSize, boxes } = applyLayout(frame, layout, capture.colorScheme);
    const { html, dpi } = await embedImages(serializeSnapshot(frame.document), {
      images,
      displayScales: measureImages(boxes, images),
      pixelsPerInch: (printSize.widthPx * MM_PER_INCH) / getContentSize(layout).widthMm,
      dpi: layout.imageDpi,
      maxSizeBytes: MAX_SNAPSHOT_BYTES,
      reportProgress,
    });
    await writeTextFile(outputUri, html);

    const warnings: ConversionWarning[] = [
      ...inlined.warnings,
      { code: 'missingImages', value: boxes.filter(isMissingImage).length },
      { code: 'linkedEmbeds', value: boxes.filter(isEmbedLink).length },
      { code: 'reducedImages', value: dpi < layout.imageDpi ? dpi : 0 },
    ];
    return { printSize, warnings: warnings.filter(({ value }) => value > 0) };
  } finally {
    frame.remove();
    images.forEach((_image, objectUrl) => URL.revokeObjectURL(objectUrl));
  }
}
