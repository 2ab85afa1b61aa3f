import type { EngineHandlers } from '@/bridge/engine/engineApi';

import { annotationHandlers } from './annotations/handlers';
import { importHandlers } from './archive/handlers';
import { articleHandlers } from './article/handlers';
import { finalizeHandlers } from './finalize/handlers';
import { serveOperations } from './host';
import { htmlHandlers } from './html/handlers';
import { pdfHandlers } from './pdf/handlers';

const handlers: EngineHandlers = {
  ...annotationHandlers,
  ...articleHandlers,
  ...finalizeHandlers,
  ...htmlHandlers,
  ...importHandlers,
  ...pdfHandlers,
};

// A hidden web view gets no animation frames, and pdf.js waits for them while it renders.
window.requestAnimationFrame = (callback) => window.setTimeout(() => callback(performance.now()));
window.cancelAnimationFrame = (timerId) => window.clearTimeout(timerId);

serveOperations(handlers);
