import { noop } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], noop]);

/**
 * Draws open sheets above `children`, and hides `children` from screen readers meanwhile.
 * Sheet content reads the contexts above this host, so mount it directly around the navigator.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const stackState = useState<string[]>([]);
  const [sheetIds] = stackState;

  return (
    <SheetStackContext value={stackState}>
      <Portal.Host>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetStackContext>
  );
}

/** Adds the calling sheet to the stack, and returns whether another sheet is above it. */
export function useIsSheetCovered(): boolean {
  const sheetId = useId();
  const [sheetIds, setSheetIds] = useContext(SheetStackContext);

  useLayoutEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);

  return sheetIds.slice(0, -1).includes(sheetId);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
