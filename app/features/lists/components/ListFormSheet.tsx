import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@app/components/Button';
import { TextField } from '@app/components/forms/TextField';
import { useFieldSchemas } from '@app/components/forms/useFieldSchemas';
import { useForm } from '@app/components/forms/useForm';
import { useRunOperation } from '@app/components/hooks/useRunOperation';
import { PictureTile } from '@app/components/PictureTile';
import { FormSheet } from '@app/components/sheets/FormSheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import type { ShoppingList } from '@app/data/entities';
import { LENGTH_LIMITS } from '@app/data/limits';
import { PictureGrid } from '@app/features/products/components/PictureGrid';
import { operations } from '@app/redux/userDataSlice';
import {
  DEFAULT_LIST_IMAGE_ID,
  getListPicture,
  LIST_IMAGE_IDS,
} from '@app/theme/pictures';

/** Edits `list`, or creates a list if it is absent. */
export function ListFormSheet({ list }: { list?: ShoppingList }): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const runOperation = useRunOperation();
  const schemas = useFieldSchemas();
  const form = useForm(
    z.object({
      name: schemas.createName(LENGTH_LIMITS.listName),
      imageId: z.string(),
    }),
    {
      name: list?.name ?? '',
      imageId: list?.imageId ?? DEFAULT_LIST_IMAGE_ID,
    },
  );

  function handleSavePress() {
    const fields = form.validateValues();
    if (!fields) return;
    const operation = list
      ? operations.updateList({ ...fields, id: list.id })
      : operations.createList(fields);
    if (runOperation(operation)) closeSheet();
  }

  return (
    <FormSheet
      title={t(list ? 'lists.edit' : 'lists.new')}
      picture={
        <PictureTile picture={getListPicture(form.values.imageId)} size={50} />
      }
      isDirty={form.isDirty}
      footer={
        <Button
          label={t(list ? 'common.save' : 'lists.create')}
          onPress={handleSavePress}
        />
      }
    >
      <TextField
        autoFocus
        label={t('common.name')}
        placeholder={t('lists.namePlaceholder')}
        {...form.getFieldProps('name')}
        onSubmitEditing={handleSavePress}
      />
      <PictureGrid
        imageIds={LIST_IMAGE_IDS}
        selectedImageId={form.values.imageId}
        onSelect={imageId => form.setValues({ imageId })}
      />
    </FormSheet>
  );
}
