import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@app/components/Button';
import { TextField } from '@app/components/forms/TextField';
import { Icon } from '@app/components/Icon';
import { Stack } from '@app/components/Inline';
import { Sheet } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import { type Barcode, parseTypedBarcode } from '@app/data/barcode';
import { useAppSelector } from '@app/redux/hooks';
import { selectProducts } from '@app/redux/selectors/products';

interface Props {
  onBarcode(barcode: Barcode): void;
}

export function BarcodeEntry({
  onBarcode,
  autoFocus,
}: Props & { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  const products = useAppSelector(selectProducts);
  const [text, setText] = useState('');
  const [invalidText, setInvalidText] = useState<string>();

  function handleSubmit() {
    const barcode = parseTypedBarcode(products, text);
    setInvalidText(barcode ? undefined : text);
    if (!barcode) return;

    Keyboard.dismiss();
    setText('');
    onBarcode(barcode);
  }

  return (
    <Stack>
      <TextField
        autoFocus={autoFocus}
        keyboardType="number-pad"
        label={t('scanner.entryLabel')}
        leading={<Icon name="barcode" color="textSecondary" />}
        value={text}
        error={
          text === invalidText ? t('validation.invalidBarcode') : undefined
        }
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button
        tone="accent"
        label={t('scanner.lookUp')}
        onPress={handleSubmit}
      />
    </Stack>
  );
}

export function BarcodeEntrySheet({ onBarcode }: Props): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();

  function handleBarcode(barcode: Barcode) {
    closeSheet();
    onBarcode(barcode);
  }

  return (
    <Sheet title={t('scanner.typeCode')}>
      <BarcodeEntry autoFocus onBarcode={handleBarcode} />
    </Sheet>
  );
}
