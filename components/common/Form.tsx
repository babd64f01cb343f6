import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

interface FormField {
  isValid: boolean;
  showError(): void;
  /** Called on the first invalid field of a failed submit. */
  requestAttention(): void;
}

const FormContext = createContext<Set<RefObject<FormField>> | null>(null);

/** Provides a function that brings the fields beneath it on screen, for example by selecting their tab. */
export const RevealFieldsContext = createContext<(() => void) | null>(null);

/** Groups fields so that a submit button can validate them. Each screen and sheet is one form. */
export function Form({ children }: { children: ReactNode }): ReactElement {
  const [fieldRefs] = useState(() => new Set<RefObject<FormField>>());

  return <FormContext value={fieldRefs}>{children}</FormContext>;
}

/** Registers `field` with the enclosing form while the calling component is mounted. */
export function useFormField(field: FormField): void {
  const fieldRefs = useContext(FormContext);
  const revealFields = useContext(RevealFieldsContext);
  const fieldRef = useRef(field);

  useLayoutEffect(() => {
    fieldRef.current = {
      ...field,
      requestAttention() {
        revealFields?.();
        field.requestAttention();
      },
    };
  });

  useEffect(() => {
    fieldRefs?.add(fieldRef);
    return () => void fieldRefs?.delete(fieldRef);
  }, [fieldRefs]);
}

/** Returns a function that shows each error, focuses the first, and returns whether there is none. */
export function useValidateForm(): () => boolean {
  const fieldRefs = useContext(FormContext);

  return () => {
    const fields = Array.from(fieldRefs ?? [], (fieldRef) => fieldRef.current);
    const invalidFields = fields.filter((field) => !field.isValid);
    invalidFields.forEach((field) => field.showError());
    invalidFields[0]?.requestAttention();
    return invalidFields.length === 0;
  };
}
