import {
  DEFAULT_LAYOUT,
  PAPER_SIZES_MM,
  type Margins,
  type PageRuleLayout,
  type SizeMm,
} from './layout';
import { LAYOUT_LIMITS, MARGIN_SIDES, validateLayout } from './layoutValidation';
import { CSS_PIXELS_PER_MM, getPaperSize, POINTS_PER_MM } from './pageGeometry';

/** A declaration of an `@page` rule, in lower case. */
interface PageDeclaration {
  property: string;
  value: string;
}

const MM_PER_UNIT: Record<string, number> = {
  mm: 1,
  cm: 10,
  q: 0.25,
  in: 72 / POINTS_PER_MM,
  pc: 12 / POINTS_PER_MM,
  pt: 1 / POINTS_PER_MM,
  px: 1 / CSS_PIXELS_PER_MM,
};

const NAMED_PAPERS = ['A3', 'A4', 'A5', 'Letter', 'Legal'] as const;

const SIZE_KEYWORDS = new Map<string, SizeMm>([
  ...NAMED_PAPERS.map((paper) => [paper.toLowerCase(), PAPER_SIZES_MM[paper]] as const),
  ['a6', { widthMm: 105, heightMm: 148 }],
  ['b5', { widthMm: 176, heightMm: 250 }],
  ['b4', { widthMm: 250, heightMm: 353 }],
  ['jis-b5', { widthMm: 182, heightMm: 257 }],
  ['jis-b4', { widthMm: 257, heightMm: 364 }],
  ['ledger', { widthMm: 279.4, heightMm: 431.8 }],
]);

/** Word writes A4 as 595.3pt by 841.9pt. */
const PAPER_TOLERANCE_MM = 0.6;

/** Returns NaN for anything but an absolute length or a percentage of `referenceMm`. */
function parseLength(token: string, referenceMm = NaN): number {
  const [, number, unit = ''] = /^([+-]?[\d.]+)([a-z%]*)$/.exec(token) ?? [];
  if (Number(number) === 0) return 0;
  const mmPerUnit = unit === '%' ? referenceMm / 100 : (MM_PER_UNIT[unit] ?? NaN);
  return Math.round(Number(number) * mmPerUnit * 10) / 10;
}

function createPaperLayout(firstSideMm: number, secondSideMm: number): PageRuleLayout {
  const widthMm = Math.min(firstSideMm, secondSideMm);
  const heightMm = Math.max(firstSideMm, secondSideMm);
  const orientation = firstSideMm > secondSideMm ? 'landscape' : 'portrait';
  const paper = NAMED_PAPERS.find((name) => {
    const size = PAPER_SIZES_MM[name];
    return Math.hypot(size.widthMm - widthMm, size.heightMm - heightMm) < PAPER_TOLERANCE_MM;
  });
  return paper ? { paper, orientation } : { paper: 'custom', widthMm, heightMm, orientation };
}

function parseSize(value: string): PageRuleLayout {
  const tokens = value.split(/\s+/);
  const orientation = tokens.find((token) => token === 'landscape' || token === 'portrait');
  const size = tokens.map((token) => SIZE_KEYWORDS.get(token)).find(Boolean);
  if (size) {
    const paperLayout = createPaperLayout(size.widthMm, size.heightMm);
    return { ...paperLayout, orientation: orientation ?? 'portrait' };
  }
  if (orientation) return { orientation };
  const [widthMm = NaN, heightMm = widthMm] = tokens.map((token) => parseLength(token));
  return createPaperLayout(widthMm, heightMm);
}

function expandMarginShorthand({ property, value }: PageDeclaration): [string, string][] {
  if (property !== 'margin') return [[property, value]];
  const [top = '', right = top, bottom = top, left = right] = value.split(/\s+/);
  const values = { top, right, bottom, left };
  return MARGIN_SIDES.map((side) => [`margin-${side}`, values[side]]);
}

function parseMargins(declarations: PageDeclaration[], paperSize: SizeMm): PageRuleLayout {
  const values = new Map(declarations.flatMap(expandMarginShorthand));
  const margins: Partial<Margins> = {};
  for (const side of MARGIN_SIDES) {
    const referenceMm = ['top', 'bottom'].includes(side) ? paperSize.heightMm : paperSize.widthMm;
    const lengthMm = parseLength(values.get(`margin-${side}`) ?? '', referenceMm);
    const { minimum, maximum } = LAYOUT_LIMITS.marginMm;
    if (!Number.isNaN(lengthMm)) margins[side] = Math.min(Math.max(lengthMm, minimum), maximum);
  }
  const hasMargin = Object.keys(margins).length > 0;
  return hasMargin ? { margins: { ...DEFAULT_LAYOUT.margins, ...margins } } : {};
}

function isValidLayout(layout: PageRuleLayout): boolean {
  return validateLayout({ ...DEFAULT_LAYOUT, ...layout }).length === 0;
}

/** Returns the settings that `declarations` determine, omitting those that Layout would reject. */
export function parsePageRule(declarations: PageDeclaration[]): PageRuleLayout | undefined {
  const paperLayout = declarations
    .filter(({ property }) => property === 'size')
    .map(({ value }) => parseSize(value))
    .findLast(isValidLayout);
  const paperSize = getPaperSize({ ...DEFAULT_LAYOUT, ...paperLayout });
  const layout = { ...paperLayout, ...parseMargins(declarations, paperSize) };
  return layout.margins && isValidLayout(layout) ? layout : paperLayout;
}
