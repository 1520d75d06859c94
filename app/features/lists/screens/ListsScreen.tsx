import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@app/components/EmptyState';
import { useAppNavigation } from '@app/components/hooks/useAppNavigation';
import { IconButton } from '@app/components/IconButton';
import { Heading } from '@app/components/rows/Section';
import { TabScreen } from '@app/components/screens/Screen';
import {
  CONTENT_PADDING,
  ScrollContent,
} from '@app/components/screens/ScrollContent';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { useAppSelector } from '@app/redux/hooks';
import { selectLists } from '@app/redux/selectors/lists';

import { BuyAgainSection } from '../components/BuyAgainSection';
import { ListCard } from '../components/ListCard';
import { ListFormSheet } from '../components/ListFormSheet';
import { OverviewTiles } from '../components/OverviewTiles';

export function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const lists = useAppSelector(selectLists);
  const openListForm = () => openSheet(<ListFormSheet />);

  const actions = (
    <>
      {lists.length > 1 && (
        <IconButton
          icon="swap-vertical"
          label={t('lists.reorder')}
          onPress={() => navigation.navigate('ReorderLists')}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <TabScreen title={t('tabs.lists')} actions={actions}>
      {lists.length === 0 ? (
        <ScrollContent>
          <EmptyState
            illustration="basket"
            accents={['carrot', 'baguette']}
            title={t('lists.emptyTitle')}
            message={t('lists.emptyMessage')}
            action={{
              icon: 'plus',
              label: t('lists.create'),
              onPress: openListForm,
            }}
          />
        </ScrollContent>
      ) : (
        <FlashList
          data={lists}
          keyExtractor={list => list.id}
          renderItem={({ item }) => (
            <View style={styles.card}>
              <ListCard list={item} />
            </View>
          )}
          ListHeaderComponent={
            <>
              <OverviewTiles />
              <Heading
                title={t('lists.mine')}
                action={{
                  icon: 'plus',
                  label: t('lists.new'),
                  onPress: openListForm,
                }}
              />
            </>
          }
          ListFooterComponent={<BuyAgainSection />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={CONTENT_PADDING}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
});
