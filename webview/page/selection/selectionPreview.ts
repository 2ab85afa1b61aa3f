/** Changes the live page, and returns the function that reverts the change. */
export type PreviewRenderer = () => () => void;

let activeRenderer: PreviewRenderer | null = null;
let revertPreview: (() => void) | undefined;
let suspensionCount = 0;

function refreshPreview(): void {
  revertPreview?.();
  revertPreview = suspensionCount === 0 ? activeRenderer?.() : undefined;
}

/** Replaces what Select mode shows in the live page; null shows nothing. */
export function setSelectionPreview(renderer: PreviewRenderer | null): void {
  activeRenderer = renderer;
  refreshPreview();
}

/** Removes every trace of Select mode from the page, until the returned function is called. */
export function suspendSelectionPreview(): () => void {
  let isSuspended = true;
  suspensionCount += 1;
  refreshPreview();
  return function resumeSelectionPreview() {
    if (!isSuspended) return;
    isSuspended = false;
    suspensionCount -= 1;
    refreshPreview();
  };
}
