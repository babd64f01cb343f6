import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { RowList } from '@/components/common/RowList';
import { Touchable } from '@/components/common/Touchable';
import { layoutStyles } from '@/components/layout/layoutStyles';
import type { Phrase } from '@/domain/phrases/schema';

interface PhraseListProps {
  phrases: Phrase[];
  /** Shows what pressing a row does. */
  icon: IconName;
  onPhrasePress(phrase: Phrase): void;
}

export function PhraseList({ phrases, icon, onPhrasePress }: PhraseListProps): ReactElement {
  return (
    <RowList>
      {phrases.map((phrase) => (
        <Touchable
          key={phrase.id}
          aria-label={phrase.text}
          onPress={() => onPhrasePress(phrase)}
          style={layoutStyles.listRow}
        >
          <AppText variant="detail" numberOfLines={5} style={styles.text}>
            {phrase.text}
          </AppText>
          <Icon name={icon} size={20} color="accent" />
        </Touchable>
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
