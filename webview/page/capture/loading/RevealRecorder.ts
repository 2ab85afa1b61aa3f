import { finishAnimations, formatComputedStyle } from './animations';
import { getRevealScore, isConcealed, isInViewport, isStacked, isTextBlock } from './concealment';
import { waitUntil } from './waitForIdle';

const REVEAL_PROPERTIES = [
  ...['opacity', 'visibility', 'filter', 'clip-path'],
  ...['transform', 'translate', 'scale', 'rotate'],
];

/** The end state of a text block's reveal, which a script may not have reached yet. */
const FULLY_REVEALED_STYLE =
  'opacity:1!important;visibility:inherit!important;filter:none!important;transform:none!important;' +
  'translate:none!important;scale:none!important;clip-path:none!important';

/** Below this score an element is hidden, and not only shifted or dimmed. */
const MAX_HIDDEN_SCORE = 0.3;

/** Animation libraries count a delay in animation frames, which is not observable as pending work. */
const REVEAL_DELAY_TIMEOUT_MS = 600;

/** After this many waits in vain, the page's hidden blocks are taken to be hidden on purpose. */
const MAX_TIMEOUT_COUNT = 2;

interface Candidate {
  element: Element;
  bestScore: number;
  /** Equal for hidden text blocks of the same kind, and null for any other element. */
  groupKey: string | null;
}

/** Records the look that elements have while in view, since many pages hide them again afterwards. */
export class RevealRecorder {
  private readonly initialElements: Element[];
  private readonly candidates = new Map<Element, Candidate>();
  private readonly styles = new Map<Element, string>();
  private readonly revealedGroupKeys = new Set<string | null>();
  private readonly timedOutGroupKeys = new Set<string | null>();

  constructor(elements: Element[]) {
    this.initialElements = elements;
    this.addCandidates(elements);
  }

  addCandidates(elements: Element[]): void {
    for (const element of elements) {
      if (this.candidates.has(element) || !isConcealed(element)) continue;
      const bestScore = getRevealScore(getComputedStyle(element));
      const isHiddenText =
        bestScore < MAX_HIDDEN_SCORE && isTextBlock(element) && !isStacked(element);
      const groupKey = isHiddenText ? `${element.localName}.${element.className}` : null;
      this.candidates.set(element, { element, bestScore, groupKey });
    }
  }

  async recordViewport(signal: AbortSignal): Promise<void> {
    const candidates = [...this.candidates.values()].filter(({ element }) => isInViewport(element));
    candidates.forEach((candidate) => this.recordCandidate(candidate));
    const pendingCandidate = candidates.find(
      ({ groupKey }) =>
        groupKey && !this.revealedGroupKeys.has(groupKey) && !this.timedOutGroupKeys.has(groupKey),
    );
    if (!pendingCandidate || this.timedOutGroupKeys.size >= MAX_TIMEOUT_COUNT) return;

    const isRevealed = (): boolean => {
      finishAnimations();
      candidates.forEach((candidate) => this.recordCandidate(candidate));
      return this.revealedGroupKeys.has(pendingCandidate.groupKey);
    };
    await waitUntil(isRevealed, REVEAL_DELAY_TIMEOUT_MS, signal);
    if (!isRevealed()) this.timedOutGroupKeys.add(pendingCandidate.groupKey);
  }

  /** Returns the declarations that show each element that the user would see while scrolling. */
  getRevealedStyles(): Map<Element, string> {
    const styles = new Map(this.styles);
    // A staggered group can take longer to appear than the scrolling takes.
    for (const { element, groupKey } of this.candidates.values()) {
      if (this.revealedGroupKeys.has(groupKey)) styles.set(element, FULLY_REVEALED_STYLE);
    }
    // What was in view at first has been hidden by the scrolling.
    for (const element of this.initialElements) {
      const wasShown = (this.candidates.get(element)?.bestScore ?? 1) >= MAX_HIDDEN_SCORE;
      if (!wasShown || styles.has(element) || !element.isConnected || !isConcealed(element))
        continue;
      const isInFlow = getComputedStyle(element).position !== 'absolute';
      const isFaded = getRevealScore(getComputedStyle(element)) < MAX_HIDDEN_SCORE;
      if (isInFlow && isFaded && !isStacked(element)) styles.set(element, FULLY_REVEALED_STYLE);
    }
    return styles;
  }

  private recordCandidate(candidate: Candidate): void {
    const { element, bestScore, groupKey } = candidate;
    const style = getComputedStyle(element);
    const score = getRevealScore(style);
    if (score <= bestScore || isStacked(element)) return;
    candidate.bestScore = score;
    this.styles.set(element, formatComputedStyle(style, REVEAL_PROPERTIES));
    if (groupKey) this.revealedGroupKeys.add(groupKey);
  }
}
