import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@app/components/forms/useForm';
import type { Unit } from '@app/data/units';

interface UnitBoundField {
  fieldProps: FieldProps & { warning?: string };
  handleUnitChange(unit: Unit): void;
}

/**
 * A field whose number depends on `unit`. A unit change converts the last typed
 * text, or clears the field and asks for it again; changing back restores it.
 */
export function useUnitBoundField(
  field: FieldProps,
  unit: Unit,
  convertText: (text: string, sourceUnit: Unit, targetUnit: Unit) => string,
): UnitBoundField {
  const { t } = useTranslation();
  const [typed, setTyped] = useState({ text: field.value, unit });
  const isCleared = typed.text.trim() !== '' && field.value === '';

  return {
    fieldProps: {
      ...field,
      warning: isCleared ? t('productForm.enterAgain') : undefined,
      onChangeText: text => {
        setTyped({ text, unit });
        field.onChangeText(text);
      },
    },
    handleUnitChange: targetUnit =>
      field.onChangeText(
        targetUnit === typed.unit
          ? typed.text
          : convertText(typed.text, typed.unit, targetUnit),
      ),
  };
}
