import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/components/theme/useColors';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { type Tool, TOOL_LABELS } from '@/domain/plan/editing/editorMode';
import { listKeys } from '@/domain/primitives';

export const TOOL_ICONS: Record<Tool, IconName> = {
  select: 'cursor-default-outline',
  wall: 'vector-line',
  door: 'door',
  window: 'window-closed-variant',
  reading: 'map-marker-outline',
  damp: 'water-outline',
};

interface ToolbarProps {
  activeTool: Tool;
  isToolEnabled(tool: Tool): boolean;
  onChange(tool: Tool): void;
}

export function Toolbar({ activeTool, isToolEnabled, onChange }: ToolbarProps): ReactElement {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label="Tool" style={[styles.bar, { borderColor: colors.border }]}>
      {listKeys(TOOL_LABELS).map((tool) => {
        const isActive = tool === activeTool;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-label={TOOL_LABELS[tool]}
            aria-checked={isActive}
            disabled={!isToolEnabled(tool)}
            onPress={() => onChange(tool)}
            style={styles.tool}
          >
            <View
              style={[
                styles.icon,
                { backgroundColor: isActive ? colors.accentContainer : colors.surface },
              ]}
            >
              <Icon name={TOOL_ICONS[tool]} color={color} />
            </View>
            <AppText
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {TOOL_LABELS[tool]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderTopWidth: 1 },
  tool: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: 6 },
  icon: { paddingHorizontal: SPACING.md, paddingVertical: 3, borderRadius: RADII.pill },
});
