import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { PdfViewProps } from '../views';

const FIT_WIDTH_POLICY = 0;
const PAGE_GAP = 12;
const MAX_ZOOM_SCALE = 5;

/** Android reloads the file when any native prop changes, so the page number is set by a command. */
export function PdfView({ ref, ...props }: PdfViewProps): ReactNode {
  const nativeRef = useRef<PdfRef>(null);

  useImperativeHandle(
    ref,
    () => ({ goToPage: (pageNumber) => nativeRef.current?.setPage(pageNumber) }),
    [],
  );

  return (
    <Pdf
      // iOS applies a password only while it loads the file.
      key={props.password}
      ref={nativeRef}
      source={{ uri: props.uri }}
      password={props.password}
      style={{ flex: 1, backgroundColor: props.backgroundColor }}
      fitPolicy={FIT_WIDTH_POLICY}
      spacing={PAGE_GAP}
      maxScale={MAX_ZOOM_SCALE}
      trustAllCerts={false}
      // The default shows a download percentage.
      renderActivityIndicator={() => <View />}
      onLoadComplete={(pageCount) => props.onLoad(pageCount)}
      onPageChanged={(pageNumber) => props.onPageChange(pageNumber)}
      onPressLink={props.onLinkPress}
      onError={props.onError}
    />
  );
}
