import { convert as convertMhtml } from 'mhtml-to-html/browser';

import type { ProgressReporter } from '@/bridge/engine/engineApi';
import type { PreparedSource, PrepareSourceRequest } from '@/bridge/engine/importOperations';
import { AppError, toAppError } from '@/domain/errors';
import { IMPORT_LIMITS } from '@/domain/importedFile';
import { DEFAULT_LAYOUT, type PageRuleLayout } from '@/domain/layout';
import { getPrintSize } from '@/domain/pageGeometry';

import { openArchive, type Archive } from '../archive/openArchive';
import { readFile, readTextFile } from '../files';
import { buildDocument, serializeDocument } from './buildDocument';
import { decodeText } from './decodeText';
import { readImportFormat } from './inspectSource';
import { createMetaElement } from './offlinePolicy';
import { readPageRuleLayout } from './printStyles';
import { createSourceUrl } from './references';
import { SourceResources } from './SourceResources';
import { writeSourceParts } from './writeSourceParts';

/** Determines the encoding even if long `html` attributes push `meta charset` past byte 1024. */
const BYTE_ORDER_MARK = '\uFEFF';

async function readMhtml(uri: string): Promise<string> {
  const bytes = await readFile(uri);
  try {
    return (await convertMhtml(bytes, { enableScripts: true })).data;
  } catch (error) {
    throw toAppError(error, 'damagedMhtml');
  }
}

async function openSource({
  uri,
  fileName,
  entryPath,
}: PrepareSourceRequest): Promise<{ html: string; archive?: Archive }> {
  // The parser ignores a second doctype, so this suits a fragment and a whole document.
  if (fileName === null) return { html: `<!doctype html>${await readTextFile(uri)}` };

  if (entryPath === null) {
    const format = await readImportFormat({ uri, name: fileName });
    return { html: format === 'mhtml' ? await readMhtml(uri) : decodeText(await readFile(uri)) };
  }

  const archive = await openArchive(uri);
  const member = archive.findMember(entryPath);
  if (!member) throw new AppError('archiveEntryMissing', `no member at entryPath ${entryPath}`);
  if (member.sizeBytes > IMPORT_LIMITS.fileBytes) {
    throw new AppError('fileTooLarge', `entryPath ${entryPath} has sizeBytes ${member.sizeBytes}`);
  }
  return { html: decodeText(await member.readBytes()), archive };
}

/** Without a viewport, a phone lays the page out 980 px wide and its text is too small to read. */
function addDefaultViewport(document: Document, pageRuleLayout: PageRuleLayout | undefined): void {
  if (document.querySelector('meta[name=viewport i]')) return;
  const width = pageRuleLayout
    ? Math.ceil(getPrintSize({ ...DEFAULT_LAYOUT, ...pageRuleLayout }).widthPx)
    : 'device-width';
  document.head.append(
    createMetaElement(document, { name: 'viewport', content: `width=${width}` }),
  );
}

export async function prepareSource(
  request: PrepareSourceRequest,
  reportProgress: ProgressReporter,
): Promise<PreparedSource> {
  const { html, archive } = await openSource(request);
  const pagePath = request.entryPath ?? request.fileName ?? '';
  const resources = new SourceResources(archive, pagePath);
  const document = await buildDocument(
    { text: html, baseUrl: createSourceUrl(pagePath) },
    resources,
  );
  const pageRuleLayout = readPageRuleLayout(document);
  addDefaultViewport(document, pageRuleLayout);

  const parts = resources.splitAtPlaceholders(BYTE_ORDER_MARK + serializeDocument(document));
  await writeSourceParts(request.outputUri, parts, reportProgress);
  return { blockedResourceCount: resources.blockedUrls.size, pageRuleLayout };
}
