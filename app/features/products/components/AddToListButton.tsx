import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button, SquareButton } from '@app/components/Button';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import type { ShoppingList } from '@app/data/entities';
import { useAppSelector } from '@app/redux/hooks';
import { selectLists } from '@app/redux/selectors/lists';
import type { Tone } from '@app/theme/tones';

import { ListChoiceSheet } from './ListChoiceSheet';

interface Props {
  list: ShoppingList | undefined;
  tone?: Tone;
  onListChange(list: ShoppingList): void;
  onPress(): void;
}

/** "Add to list X", with a second button that changes X. */
export function AddToListButton({
  list,
  tone,
  onListChange,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const lists = useAppSelector(selectLists);
  const chooseLabel = t('addToList.chooseList');

  return (
    <View style={styles.row}>
      <Button
        icon="basket-plus-outline"
        label={
          list
            ? t('addToList.addToNamed', { list: list.name })
            : t('addToList.addToNew')
        }
        tone={tone}
        onPress={onPress}
      />
      {lists.length > 1 && (
        <SquareButton
          icon="chevron-down"
          tone="neutral"
          label={chooseLabel}
          onPress={() =>
            openSheet(
              <ListChoiceSheet
                title={chooseLabel}
                lists={lists}
                selectedList={list}
                onSelect={onListChange}
              />,
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});
