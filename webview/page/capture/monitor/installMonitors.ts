import { monitorContentChanges } from './contentChanges';
import { recordHiddenState } from './hiddenState';
import { monitorPendingWork } from './pendingWork';
import { monitorViewportListeners } from './viewportListeners';

let precedesPageScripts = false;

/** Instruments the page, so that a capture waits and scrolls only where a script gives it reason to. */
export function installMonitors(): void {
  precedesPageScripts = document.scripts.length === 0;
  monitorPendingWork();
  monitorContentChanges();
  monitorViewportListeners();
  recordHiddenState();
}

/**
 * On Android the page script races with the page's own scripts. If it lost, the monitors have missed
 * listeners and requests, and a capture must assume that they exist.
 */
export function isMonitoringComplete(): boolean {
  return precedesPageScripts;
}
