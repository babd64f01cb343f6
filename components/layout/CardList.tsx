import { useContext, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SIZES, SPACING } from '@/constants/theme';
import { layoutStyles } from './layoutStyles';
import { FooterHeightContext } from './Screen';

interface CardListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
  header: ReactElement;
  footer: ReactElement;
}

/** Like `ScrollContent`, but it mounts only the items that are near the viewport. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
}: CardListProps<Item>): ReactElement {
  const footerHeight = useContext(FooterHeightContext);

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => (
        <View style={[layoutStyles.column, styles.cell]}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[layoutStyles.column, styles.cell, styles.header]}
      ListFooterComponent={footer}
      ListFooterComponentStyle={[layoutStyles.column, styles.cell, styles.footer]}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={7}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      renderScrollComponent={(props) => (
        <KeyboardAwareScrollView {...props} bottomOffset={footerHeight + SIZES.field} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.md, paddingTop: SPACING.md },
  header: { paddingTop: SPACING.xs },
  footer: { paddingBottom: SPACING.lg },
});
