import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import type { WebViewProps } from '@/adapters/views';

import { FrameController } from './FrameController';

export function WebView({ ref, ...props }: WebViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [controller] = useState(() => new FrameController(props));

  useLayoutEffect(() => controller.setProps(props));
  useImperativeHandle(ref, () => controller, [controller]);

  useEffect(() => {
    if (containerRef.current) return controller.attachContainer(containerRef.current);
  }, [controller]);

  useEffect(() => controller.openUri(props.uri), [controller, props.uri]);

  return (
    <View style={[{ flex: 1, backgroundColor: 'white' }, props.style]}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, overflow: 'clip' }} />
    </View>
  );
}
