import { Touchable } from '@/components/common/Touchable';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { LIGHT_COLORS, RADII, SPACING } from '@/constants/theme';
import type { ReactElement } from 'react';
import { Button, Modal, ScrollView, StyleSheet, Text } from 'react-native';
import { SCENARIOS } from './scenarios';

interface ScenarioMenuProps {
  message?: string;
  onSelect(scenarioName: string | null): void;
  onClose?(): void;
}

const OPTIONS = [{ name: null, description: 'No scenario changes it.' }, ...SCENARIOS];

export function ScenarioMenu({ message, onSelect, onClose }: ScenarioMenuProps): ReactElement {
  return (
    <Modal onRequestClose={onClose}>
      <ScrollView style={styles.page} contentContainerStyle={[layoutStyles.column, styles.content]}>
        <Text role="heading" style={styles.title}>
          Scenarios
        </Text>
        {!!message && (
          <Text role="alert" style={styles.description}>
            {message}
          </Text>
        )}
        {onClose && <Button title="Close" color={LIGHT_COLORS.primary} onPress={onClose} />}
        {OPTIONS.map(({ name, description }) => (
          <Touchable key={name} onPress={() => onSelect(name)} style={styles.option}>
            <Text style={styles.name}>{name ?? 'Your own data'}</Text>
            <Text style={styles.description}>{description}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: LIGHT_COLORS.background },
  content: { gap: SPACING.sm, paddingVertical: 64 },
  title: { fontSize: 24, fontWeight: '500', color: LIGHT_COLORS.text },
  option: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: LIGHT_COLORS.surface },
  name: { fontSize: 16, fontWeight: '500', color: LIGHT_COLORS.accent },
  description: { fontSize: 14, color: LIGHT_COLORS.textSecondary },
});
