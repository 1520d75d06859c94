import { type ReactNode, useState } from 'react';
import union from 'lodash-es/union';
import { useTranslation } from 'react-i18next';

import { NoSearchResults } from '@app/components/EmptyState';
import { SearchField } from '@app/components/forms/SearchField';
import { Sheet } from '@app/components/sheets/Sheet';
import { useCurrentSheet } from '@app/components/sheets/sheetContexts';
import { searchCatalog } from '@app/data/catalog/catalog';
import { getSearchKey } from '@app/data/text';
import { useLocale } from '@app/i18n/LocaleProvider';
import { PRODUCT_IMAGES } from '@app/theme/productImages';

import { PictureGrid } from './PictureGrid';

interface Props {
  selectedImageId: string | undefined;
  onSelect(imageId: string): void;
}

export function PictureSheet({ selectedImageId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { closeSheet } = useCurrentSheet();
  const [query, setQuery] = useState('');
  const names: Record<string, string> = t('pictures.names', {
    returnObjects: true,
  });
  const imageIds = union(
    Object.keys(PRODUCT_IMAGES).filter(imageId =>
      getSearchKey(names[imageId] ?? '').includes(getSearchKey(query)),
    ),
    searchCatalog(query, language).map(entry => entry.imageId),
  );

  function handleSelect(imageId: string) {
    closeSheet();
    onSelect(imageId);
  }

  return (
    <Sheet title={t('pictures.title')}>
      <SearchField
        label={t('pictures.search')}
        value={query}
        onChangeText={setQuery}
      />
      {imageIds.length > 0 ? (
        <PictureGrid
          imageIds={imageIds}
          selectedImageId={selectedImageId}
          onSelect={handleSelect}
        />
      ) : (
        <NoSearchResults query={query} />
      )}
    </Sheet>
  );
}
