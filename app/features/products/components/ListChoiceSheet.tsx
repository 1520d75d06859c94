import type { ReactNode } from 'react';

import { PictureTile } from '@app/components/PictureTile';
import { ChoiceSheet } from '@app/components/sheets/ChoiceSheet';
import type { ShoppingList } from '@app/data/entities';
import { getListPicture } from '@app/theme/pictures';

interface Props {
  title: string;
  lists: readonly ShoppingList[];
  selectedList?: ShoppingList;
  onSelect(list: ShoppingList): void;
}

export function ListChoiceSheet({
  title,
  lists,
  selectedList,
  onSelect,
}: Props): ReactNode {
  const options = lists.map(list => ({
    value: list,
    label: list.name,
    picture: <PictureTile picture={getListPicture(list.imageId)} />,
  }));
  return (
    <ChoiceSheet
      title={title}
      options={options}
      value={selectedList}
      onSelect={onSelect}
    />
  );
}
