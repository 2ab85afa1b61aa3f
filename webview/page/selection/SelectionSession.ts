import type { SelectionRequests, SelectionStatus } from '@/bridge/page/selectionOperations';
import type { SelectionRule } from '@/domain/conversionJob';

import { appendRule } from './appendRule';
import { describeElement } from './describeElement';
import { findParentTarget, findTapTarget } from './findTarget';
import { interceptTaps } from './interceptTaps';
import { showOutline } from './outline';
import { resolveRules } from './resolveRules';
import { showRules } from './rulePreview';

/** The shortest interval at which rules are matched again while the page changes its elements. */
const REFRESH_INTERVAL_MS = 300;

function observeDocument(onChange: () => void): () => void {
  let timerId: number | undefined;
  const observer = new MutationObserver(() => {
    timerId ??= window.setTimeout(() => {
      timerId = undefined;
      onChange();
    }, REFRESH_INTERVAL_MS);
  });
  observer.observe(document, { childList: true, subtree: true });
  return () => {
    observer.disconnect();
    window.clearTimeout(timerId);
  };
}

/** Select mode in the live page, for one list of rules. */
export class SelectionSession {
  private readonly request: SelectionRequests['startSelection'];
  private readonly onStatusChange: (status: SelectionStatus) => void;
  private target: Element | null = null;
  private unmatchedSelectors: string[] = [];
  private reportedStatusJson = '';
  private hideRules?: () => void;
  private hideOutline?: () => void;

  constructor(
    request: SelectionRequests['startSelection'],
    onStatusChange: (status: SelectionStatus) => void,
  ) {
    this.request = request;
    this.onStatusChange = onStatusChange;
  }

  /** Applies the session to the page, and returns the function that restores the page. */
  attachToPage(): () => void {
    this.refreshRules();
    this.setTarget(this.target);
    const stopObserving = observeDocument(() => this.refreshRules());
    const stopIntercepting = interceptTaps((element) =>
      this.setTarget(findTapTarget(element, this.target)),
    );
    return () => {
      stopIntercepting();
      stopObserving();
      this.hideOutline?.();
      this.hideRules?.();
    };
  }

  selectParent(): void {
    if (this.target) this.setTarget(findParentTarget(this.target) ?? this.target);
  }

  createRule(action: SelectionRule['action']): SelectionRule[] {
    const { rules } = this.request;
    return this.target?.isConnected ? appendRule(rules, this.target, action) : rules;
  }

  private refreshRules(): void {
    this.hideRules?.();
    const resolvedRules = resolveRules(this.request.rules);
    this.hideRules = showRules(resolvedRules);
    this.unmatchedSelectors = resolvedRules.unmatchedRules.map((rule) => rule.selector);
    if (this.target?.isConnected === false) this.setTarget(null);
    this.reportStatus();
  }

  private setTarget(target: Element | null): void {
    this.target = target;
    this.hideOutline?.();
    this.hideOutline = target ? showOutline(target, this.request.colors) : undefined;
    this.reportStatus();
  }

  private reportStatus(): void {
    const target = this.target && {
      label: describeElement(this.target),
      hasParent: findParentTarget(this.target) !== null,
    };
    const status = { target, unmatchedSelectors: this.unmatchedSelectors };
    const statusJson = JSON.stringify(status);
    if (statusJson === this.reportedStatusJson) return;
    this.reportedStatusJson = statusJson;
    this.onStatusChange(status);
  }
}
