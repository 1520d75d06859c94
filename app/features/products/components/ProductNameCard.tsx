import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Box, Card } from '@app/components/Box';
import { FieldError } from '@app/components/forms/FieldError';
import { TextInput } from '@app/components/forms/TextInput';
import { ProductTile } from '@app/components/PictureTile';
import { useOpenSheet } from '@app/components/sheets/sheetContexts';
import { Caption } from '@app/components/Text';
import { TextButton } from '@app/components/TextButton';
import { classifyProduct } from '@app/data/catalog/classifyProduct';
import { useLocale } from '@app/i18n/LocaleProvider';

import type { ProductForm } from '../hooks/useProductForm';
import { PictureSheet } from './PictureSheet';

interface Props {
  form: ProductForm;
  /** A new product's category and picture follow its name until they are chosen. */
  isNew: boolean;
}

export function ProductNameCard({ form, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const openSheet = useOpenSheet();
  const { values, setValues } = form;

  function handleNameChange(name: string) {
    setValues({ name });
    if (!isNew) return;

    const previous = classifyProduct(values.name, language);
    const next = classifyProduct(name, language);
    if (values.category === previous?.category)
      setValues({ category: next?.category });
    if (values.imageId === previous?.imageId)
      setValues({ imageId: next?.imageId });
  }

  function handlePicturePress() {
    openSheet(
      <PictureSheet
        selectedImageId={values.imageId}
        onSelect={imageId => setValues({ imageId })}
      />,
    );
  }

  return (
    <Card style={styles.card}>
      <ProductTile product={values} size={72} />
      <View style={styles.fields}>
        <Caption>{t('common.name')}</Caption>
        <TextInput
          label={t('common.name')}
          variant="heading"
          placeholder={t('productForm.namePlaceholder')}
          value={values.name}
          onChangeText={handleNameChange}
          style={styles.input}
        />
        <Box background="separator" style={styles.underline} />
        <FieldError message={form.getFieldProps('name').error} />
        <TextButton
          label={t('productForm.changePicture')}
          onPress={handlePicturePress}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: 16,
  },
  fields: { flex: 1, paddingTop: 14 },
  input: { marginTop: -8 },
  underline: { height: 1 },
});
