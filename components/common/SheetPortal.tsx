import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

/** Renders `children` in the `SheetHost`, with the navigation contexts of the calling screen. */
export function SheetPortal({ children }: { children: ReactNode }): ReactElement {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // A keyboard that belongs to the view beneath would cover the new sheet.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
