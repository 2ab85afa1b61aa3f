import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PdfViewHandle, PdfViewProps } from '@/adapters/views';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function PdfView({ ref, ...props }: PdfViewProps): ReactNode {
  const viewerRef = useRef<PdfViewHandle>(undefined);
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  useImperativeHandle(ref, () => ({
    goToPage: (pageNumber) => viewerRef.current?.goToPage(pageNumber),
  }));

  function showPdf(frame: HTMLIFrameElement): void {
    viewerRef.current = frame.contentWindow?.showPdf({
      ...props,
      onLoad: (pageCount) => propsRef.current.onLoad(pageCount),
      onPageChange: (pageNumber) => propsRef.current.onPageChange(pageNumber),
      onLinkPress: (url) => propsRef.current.onLinkPress(url),
      onError: (error) => propsRef.current.onError(error),
    });
  }

  return (
    <View style={{ flex: 1, backgroundColor: props.backgroundColor }}>
      <iframe
        key={props.uri}
        title="PDF"
        src="/pdf-viewer.html"
        style={FRAME_STYLE}
        onLoad={(event) => showPdf(event.currentTarget)}
      />
    </View>
  );
}
