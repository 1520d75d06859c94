import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/components/EmptyState';
import { IconButton } from '@app/components/IconButton';
import { DeletedEntityScreen } from '@app/components/screens/DeletedEntityScreen';
import { Screen } from '@app/components/screens/Screen';
import { ScrollContent } from '@app/components/screens/ScrollContent';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { useAppSelector, useReduxStore } from '@app/redux/hooks';
import { selectList, selectListItems } from '@app/redux/selectors/lists';
import type { ScreenProps } from '@app/routes';

import { ListItems } from '../components/ListItems';
import { ListMenuSheet } from '../components/ListMenuSheet';
import { ListSummaryBar } from '../components/ListSummaryBar';
import { ListToolbar } from '../components/ListToolbar';

export function ListDetailScreen({
  route,
}: ScreenProps<'ListDetail'>): ReactNode {
  const { listId } = route.params;
  const { t } = useTranslation();
  const { getState } = useReduxStore();
  const openSheet = useOpenSheet();
  // Selecting the whole list would re-render the screen on every check-off.
  const name = useAppSelector(state => selectList(state, listId)?.name);
  const isEmpty = useAppSelector(
    state => selectListItems(state, listId).length === 0,
  );
  if (name === undefined) return <DeletedEntityScreen />;

  function openMenu() {
    const list = selectList(getState(), listId);
    if (list) openSheet(<ListMenuSheet list={list} />);
  }

  return (
    <Screen
      title={name}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={t('lists.options', { name })}
          onPress={openMenu}
        />
      }
      toolbar={<ListToolbar listId={listId} />}
      footer={<ListSummaryBar listId={listId} />}
    >
      {isEmpty ? (
        <ScrollContent>
          <EmptyState
            illustration="cart"
            title={t('lists.noItemsTitle')}
            message={t('lists.noItemsMessage')}
          />
        </ScrollContent>
      ) : (
        <ListItems listId={listId} />
      )}
    </Screen>
  );
}
