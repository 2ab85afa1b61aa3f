import { PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useSheetCount = create<number>(() => 0);

/** Hides the screens from TalkBack while the caller is mounted. `accessibilityViewIsModal` is iOS only. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useSheetCount.setState((count) => count + 1);
    return () => useSheetCount.setState((count) => count - 1);
  }, []);
}

/** Renders every ModalSheet above `children`, the most recently opened on top. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasSheet = useSheetCount((count) => count > 0);
  return (
    <PortalProvider>
      <View
        collapsable={false}
        importantForAccessibility={hasSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
