import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Picture } from '@app/theme/pictures';

import { IconButton } from '../IconButton';
import { PictureTile } from '../PictureTile';
import { GroupedList } from './GroupedList';
import { Row } from './Row';

interface ReorderableItem {
  id: string;
  name: string;
  picture: Picture;
}

interface Props {
  items: readonly ReorderableItem[];
  header?: ReactNode;
  onReorder(ids: string[]): void;
}

export function ReorderableList({
  items,
  header,
  onReorder,
}: Props): ReactNode {
  const { t } = useTranslation();
  const ids = items.map(item => item.id);

  function moveItem(movedId: string, offset: 1 | -1) {
    const reorderedIds = ids.filter(id => id !== movedId);
    reorderedIds.splice(ids.indexOf(movedId) + offset, 0, movedId);
    onReorder(reorderedIds);
  }

  return (
    <GroupedList
      hasPictures
      header={header}
      groups={[{ key: 'items', items }]}
      getItemKey={item => item.id}
      renderItem={({ id, name, picture }) => (
        <Row
          title={name}
          picture={<PictureTile picture={picture} />}
          control={
            <>
              <IconButton
                icon="arrow-up"
                label={t('common.moveUp', { name })}
                isDisabled={id === ids[0]}
                onPress={() => moveItem(id, -1)}
              />
              <IconButton
                icon="arrow-down"
                label={t('common.moveDown', { name })}
                isDisabled={id === ids.at(-1)}
                onPress={() => moveItem(id, 1)}
              />
            </>
          }
        />
      )}
    />
  );
}
