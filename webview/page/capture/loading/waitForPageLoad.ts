import { waitForIdle, waitUntil } from './waitForIdle';

/** Many scripts start at the load event, which one hanging request can delay for ever. */
const LOAD_EVENT_TIMEOUT_MS = 4000;
const MODULE_TIMEOUT_MS = 8000;

/** A pending `import()` cannot be observed, so module loading has ended after this long a pause. */
const MODULE_QUIET_PERIOD_MS = 400;

/** The pause is longer while the page evidently waits for its modules. */
const UNRENDERED_QUIET_PERIOD_MS = 2000;

function hasStylesheets(): boolean {
  const links = [...document.querySelectorAll<HTMLLinkElement>('link[rel=stylesheet]')];
  return links.every(({ sheet }) => sheet);
}

function isUnrendered(): boolean {
  const isHidden = (element: Element): boolean => getComputedStyle(element).visibility === 'hidden';
  return (
    !document.body?.innerText.trim() ||
    [...document.querySelectorAll(':not(:defined)')].some(isHidden)
  );
}

function hasModuleLoadingEnded(): boolean {
  const lastLoadTime = performance
    .getEntriesByType('resource')
    .filter(
      (entry) => entry instanceof PerformanceResourceTiming && entry.initiatorType === 'script',
    )
    .reduce((time, { startTime, duration }) => Math.max(time, startTime + duration), 0);
  const pauseMs = performance.now() - lastLoadTime;
  return (
    pauseMs > UNRENDERED_QUIET_PERIOD_MS || (pauseMs > MODULE_QUIET_PERIOD_MS && !isUnrendered())
  );
}

/** Waits until the page has its styles and its scripts have rendered. A loaded page costs one frame. */
export async function waitForPageLoad(signal: AbortSignal): Promise<void> {
  const hasScripts = document.scripts.length > 0;
  const hasFrames = document.querySelector('iframe, frame, object') !== null;
  const isLoaded = (): boolean =>
    document.readyState === 'complete' || (!hasScripts && !hasFrames && hasStylesheets());
  await waitUntil(isLoaded, LOAD_EVENT_TIMEOUT_MS, signal);
  if (!hasScripts) return;
  if (document.querySelector('script[type=module]')) {
    await waitUntil(hasModuleLoadingEnded, MODULE_TIMEOUT_MS, signal);
  }
  await waitForIdle({ minStartTime: 0, signal });
}
