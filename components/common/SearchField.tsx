import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/components/theme/useColors';
import { RADII, SPACING } from '@/constants/theme';
import { AppTextInput } from './AppTextInput';
import { IsOnSurfaceContext } from './contexts';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { FIELD_PADDING_PT } from './useFieldBoxStyle';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
  accessibilityLabel?: string;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  accessibilityLabel = 'Search',
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const backgroundColor = useContext(IsOnSurfaceContext) ? colors.background : colors.surface;

  return (
    <View style={[styles.box, { backgroundColor }]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={accessibilityLabel}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: FIELD_PADDING_PT,
    borderRadius: RADII.field,
  },
  input: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});
