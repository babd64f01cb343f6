import { useRoute, type RouteProp } from '@react-navigation/native';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldHandle } from '@/components/common/InputField';
import type { EditorTabParams } from '@/components/navigation/routeParams';

/** The pager dismisses the keyboard while it scrolls, so focus waits for the scroll to end. */
const TAB_TRANSITION_MS = 350;

/** The tab's mounted text fields, by field name. */
export const FieldHandlesContext = createContext(new Map<string, FieldHandle | null>());

/** Collects the fields beneath it, and focuses the one that the route's `focusField` names. */
export function FieldFocusProvider({ children }: { children: ReactNode }): ReactElement {
  const { params } = useRoute<RouteProp<EditorTabParams, 'Property'>>();
  const [fieldHandles] = useState(() => new Map<string, FieldHandle | null>());

  useEffect(() => {
    const fieldName = params?.focusField;
    if (!fieldName) return;
    const timer = setTimeout(() => fieldHandles.get(fieldName)?.focus(), TAB_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [params, fieldHandles]);

  return <FieldHandlesContext value={fieldHandles}>{children}</FieldHandlesContext>;
}
