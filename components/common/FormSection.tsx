import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Card } from './Card';
import { IsInSheetContext } from './contexts';

interface FormSectionProps {
  title?: string;
  subtitle?: string;
  children: ReactNode;
}

/** A group of fields: a card on a screen, and flush with the content in a sheet. */
export function FormSection(props: FormSectionProps): ReactElement {
  return <Card {...props} style={useContext(IsInSheetContext) && styles.flush} />;
}

const styles = StyleSheet.create({
  flush: { padding: 0, paddingBottom: SPACING.sm, boxShadow: [] },
});
