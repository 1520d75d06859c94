import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { useFieldSchemas } from '../forms/useFieldSchemas';
import { useForm } from '../forms/useForm';
import { FormSheet } from './FormSheet';
import { useCurrentSheet } from './sheetContexts';

interface Props {
  title: string;
  initialName?: string;
  maxLength: number;
  /** Returns the message for a name that cannot be used. */
  getNameError?(name: string): string | undefined;
  onSave(name: string): void;
}

/** Asks for the name of a store, a location or a category. */
export function NameSheet({
  title,
  initialName = '',
  maxLength,
  getNameError,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const schemas = useFieldSchemas();
  const nameSchema = schemas
    .createName(maxLength)
    .superRefine((name, context) => {
      const message = getNameError?.(name);
      if (message) context.addIssue(message);
    });
  const form = useForm(z.object({ name: nameSchema }), { name: initialName });

  function handleSavePress() {
    const values = form.validateValues();
    if (!values) return;
    closeSheet();
    onSave(values.name);
  }

  return (
    <FormSheet
      title={title}
      isDirty={form.isDirty}
      footer={<Button label={t('common.save')} onPress={handleSavePress} />}
    >
      <TextField
        autoFocus
        label={t('common.name')}
        {...form.getFieldProps('name')}
        onSubmitEditing={handleSavePress}
      />
    </FormSheet>
  );
}
