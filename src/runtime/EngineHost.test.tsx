import { act, render, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import type { FileSystem } from '@/adapters/deviceApis';
import { EngineClient } from '@/services/engine/EngineClient';
import type { Services } from '@/services/Services';

import { EngineHost } from './EngineHost';
import { RuntimeProvider } from './RuntimeProvider';

const ENGINE_URI = 'file:///cache/engine.html';

it('restores the engine file before it replaces a terminated web view', async () => {
  const events: string[] = [];
  function WebView() {
    useEffect(() => void events.push('mount'), []);
    return null;
  }
  function resolveEngineUri() {
    events.push('resolve');
    return Promise.resolve(ENGINE_URI);
  }
  const engine = new EngineClient({} as FileSystem);
  render(
    <RuntimeProvider
      adapters={{ WebView, resolveEngineUri } as unknown as DeviceAdapters}
      services={{ engine, subscribeToChanges: () => jest.fn() } as unknown as Services}
    >
      <EngineHost engineUri={ENGINE_URI} />
    </RuntimeProvider>,
  );

  act(() => engine.handleProcessTermination());

  await waitFor(() => expect(events).toEqual(['mount', 'resolve', 'mount']));
});
