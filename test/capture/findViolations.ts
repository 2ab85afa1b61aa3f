import { PDFDocument } from 'pdf-lib';

import type { SizeMm } from '@/domain/layout';

import { analyzePdf, normalizeText } from './analyzePdf';
import type { ConversionOptions } from '../../dev/node/convertSource';

const MIN_COLOR_AREA_MM2 = 25;
const LENGTH_TOLERANCE_MM = 1;

/** The content of a fixture's expected.json. A blank page is always a violation. */
export interface Expectations extends ConversionOptions {
  description: string;
  /** The fixture is skipped on a system that has no font for one of these. */
  requiredCharacters?: string;
  /** Legible somewhere, and legible on every page. White space is ignored. */
  includesText?: string[];
  everyPageText?: string[];
  /** Limits on the text layer, legible or not. */
  excludesText?: string[];
  maxOccurrences?: Record<string, number>;
  /** The colour covers at least, or less than, MIN_COLOR_AREA_MM2. */
  includesColors?: string[];
  excludesColors?: string[];
  fontNames?: string[];
  /** Each is the end of a link's URL. */
  linkUrls?: string[];
  minInternalLinkCount?: number;
  minTextMarginMm?: number;
  /** The smallest font size of the text that starts with each key. */
  minFontSizesPt?: Record<string, number>;
  pageCount?: { min: number; max: number };
  pageSizeMm?: { width: number; height: number };
  /** A part of each notice of the conversion. By default there must be none. */
  notices?: string[];
}

type Analysis = Awaited<ReturnType<typeof analyzePdf>>;

function* checkText({ text, legibleText, pages }: Analysis, expected: Expectations) {
  const countOccurrences = (value: string) => text.split(normalizeText(value)).length - 1;
  for (const value of expected.includesText ?? []) {
    // pdf.js can return Arabic in visual order.
    const variants = /\p{Script=Arabic}/u.test(value)
      ? [value, [...value].reverse().join('')]
      : [value];
    if (variants.some((variant) => legibleText.includes(normalizeText(variant)))) continue;
    yield `"${value}" is ${countOccurrences(value) > 0 ? 'illegible' : 'missing'}`;
  }
  for (const value of expected.everyPageText ?? []) {
    if (!pages.every((page) => page.legibleText.includes(normalizeText(value))))
      yield `"${value}" is not on every page`;
  }
  for (const value of expected.excludesText ?? []) {
    if (countOccurrences(value) > 0) yield `"${value}" is present`;
  }
  for (const [value, maxCount] of Object.entries(expected.maxOccurrences ?? {})) {
    if (countOccurrences(value) > maxCount)
      yield `"${value}" occurs ${countOccurrences(value)} times`;
  }
  for (const [value, minSizePt] of Object.entries(expected.minFontSizesPt ?? {})) {
    const run = pages
      .flatMap(({ textRuns }) => textRuns)
      .find((candidate) => candidate.text.startsWith(value));
    if (!run || run.fontSizePt < minSizePt) yield `"${value}" has fontSizePt ${run?.fontSizePt}`;
  }
}

function* checkColors(
  analysis: Analysis,
  { includesColors = [], excludesColors = [] }: Expectations,
) {
  for (const color of [...includesColors, ...excludesColors]) {
    const area = analysis.measureColorArea(color);
    if (area >= MIN_COLOR_AREA_MM2 !== includesColors.includes(color))
      yield `${color} covers ${area} mm²`;
  }
}

function hasSize({ widthMm, heightMm }: SizeMm, size = { width: widthMm, height: heightMm }) {
  return (
    Math.max(Math.abs(widthMm - size.width), Math.abs(heightMm - size.height)) <=
    LENGTH_TOLERANCE_MM
  );
}

function* checkPages(
  { pages }: Analysis,
  { pageCount, pageSizeMm, minTextMarginMm = 0 }: Expectations,
) {
  if (pageCount && (pages.length < pageCount.min || pages.length > pageCount.max))
    yield `pageCount is ${pages.length}`;
  for (const [index, page] of pages.entries()) {
    if (page.colorCounts.size === 1) yield `page ${index + 1} is blank`;
    if (!hasSize(page, pageSizeMm))
      yield `page ${index + 1} is ${page.widthMm} x ${page.heightMm} mm`;
    const marginMm = Math.min(
      ...page.textRuns.flatMap(({ leftMm, widthMm, baselineMm }) => [
        leftMm,
        baselineMm,
        page.widthMm - leftMm - widthMm,
      ]),
    );
    if (marginMm < minTextMarginMm - LENGTH_TOLERANCE_MM)
      yield `page ${index + 1} has marginMm ${marginMm}`;
  }
}

function* checkLinks(
  { links }: Analysis,
  { linkUrls = [], minInternalLinkCount = 0 }: Expectations,
) {
  for (const url of linkUrls) {
    if (!links.some((link) => link.url?.endsWith(url))) yield `no link has the URL ${url}`;
  }
  const internalLinkCount = links.filter(({ dest }) => dest).length;
  if (internalLinkCount < minInternalLinkCount) yield `internalLinkCount is ${internalLinkCount}`;
}

async function checkFonts(bytes: Uint8Array, { fontNames }: Expectations) {
  if (!fontNames) return [];
  const objects = (await PDFDocument.load(bytes)).context.enumerateIndirectObjects();
  const embeddedNames = objects
    .flatMap(([, object]) => /\/FontName \S+/.exec(object.toString()) ?? [])
    .join();
  return fontNames
    .filter((name) => !embeddedNames.includes(name))
    .map((name) => `font ${name} is missing`);
}

/** Returns one message for each expectation that the PDF violates. */
export async function findViolations(bytes: Uint8Array, expected: Expectations) {
  const analysis = await analyzePdf(bytes);
  return [
    ...[checkPages, checkText, checkColors, checkLinks].flatMap((runCheck) => [
      ...runCheck(analysis, expected),
    ]),
    ...(await checkFonts(bytes, expected)),
  ];
}
