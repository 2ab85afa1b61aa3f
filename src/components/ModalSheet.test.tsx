import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { durationsMs } from '@/theme/motion';

import { ModalSheet } from './ModalSheet';
import { SheetHost } from './SheetHost';

// The real scroll view warns that the test renderer has no native node handle.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet'),
  BottomSheetScrollView: 'ScrollView',
}));

const onClose = jest.fn();

function Providers({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SheetHost>{children}</SheetHost>
    </GestureHandlerRootView>
  );
}

function DocumentSheet({ title }: { title: string | null }): ReactNode {
  return (
    <ModalSheet isOpen={title !== null} title="Document" onClose={onClose}>
      <Text>{title}</Text>
    </ModalSheet>
  );
}

describe('ModalSheet', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    onClose.mockClear();
  });

  afterEach(() => jest.useRealTimers());

  it('keeps its last content while it closes', () => {
    render(<DocumentSheet title="Receipt" />, { wrapper: Providers });
    screen.rerender(<DocumentSheet title={null} />);

    expect(screen.getByText('Receipt', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('unmounts after a programmatic close without calling onClose', () => {
    render(<DocumentSheet title="Receipt" />, { wrapper: Providers });
    screen.rerender(<DocumentSheet title={null} />);
    act(() => jest.advanceTimersByTime(durationsMs.sheetClose));

    expect(screen.queryByText('Document', { includeHiddenElements: true })).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('does not remount a sheet that opened while another was closing', () => {
    const renderSheets = (firstTitle: string | null, secondTitle: string | null) => (
      <>
        <DocumentSheet title={firstTitle} />
        <DocumentSheet title={secondTitle} />
      </>
    );
    render(renderSheets('Receipt', null), { wrapper: Providers });
    screen.rerender(renderSheets(null, 'Ticket'));
    const secondContent = screen.getByText('Ticket');
    act(() => jest.advanceTimersByTime(durationsMs.sheetClose));

    expect(screen.getByText('Ticket') === secondContent).toBe(true);
  });

  if (Platform.OS === 'android') {
    it('consumes the back action and calls onClose', () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      render(<DocumentSheet title="Receipt" />, { wrapper: Providers });
      const handleBack = addEventListener.mock.lastCall?.[1] as () => boolean;

      expect(handleBack()).toBe(true);
      expect(onClose).toHaveBeenCalledTimes(1);
    });
  }
});
