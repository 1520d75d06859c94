import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { SearchField } from './SearchField';

interface CollapsibleSearch {
  query: string;
  /** The header button that shows and hides `searchField`. */
  searchButton: ReactNode;
  searchField: ReactNode;
}

export function useCollapsibleSearch(label: string): CollapsibleSearch {
  const { t } = useTranslation();
  const [text, setText] = useState<string>();

  if (text === undefined) {
    return {
      query: '',
      searchButton: (
        <IconButton icon="magnify" label={label} onPress={() => setText('')} />
      ),
      searchField: null,
    };
  }
  return {
    query: text.trim(),
    searchButton: (
      <IconButton
        icon="magnify-close"
        label={t('search.close')}
        onPress={() => setText(undefined)}
      />
    ),
    searchField: (
      <SearchField
        autoFocus
        label={label}
        value={text}
        onChangeText={setText}
      />
    ),
  };
}
