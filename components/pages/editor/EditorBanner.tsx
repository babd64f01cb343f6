import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { SPACING } from '@/constants/theme';

/** A banner between the editor's header and its tabs. */
export function EditorBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View style={[layoutStyles.column, styles.container]}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } });
