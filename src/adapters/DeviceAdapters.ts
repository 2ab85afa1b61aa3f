import type { ComponentType } from 'react';

import type { DeviceApis, DocumentPicker, IncomingShares, Sharing } from './deviceApis';
import type { PdfViewProps, WebViewProps } from './views';

/** Everything that only a phone can run. An entry point passes one implementation to `<App>`. */
export interface DeviceAdapters extends DeviceApis {
  WebView: ComponentType<WebViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  incomingShares: IncomingShares;
  /** Returns the URI from which `WebView` loads the bundled engine. */
  resolveEngineUri: () => Promise<string>;
}
