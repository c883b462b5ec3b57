import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SheetRegistryContext } from './sheetContext';

/** Hosts the sheets above `children`, and keeps TalkBack out of `children` while one is open: Android has no `aria-modal`. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  return (
    <SheetRegistryContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          aria-hidden={Platform.OS === 'android' && openSheetCount > 0}
          style={styles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
