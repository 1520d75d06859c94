import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@app/components/PictureTile';
import { Row } from '@app/components/rows/Row';
import { Section } from '@app/components/rows/Section';
import type { CandidateSearch } from '@app/data/productCandidates';
import type { ProductCandidate } from '@app/data/products';

import { CandidateRow } from './CandidateRow';

interface Props {
  search: CandidateSearch;
  query: string;
  onSelect(candidate: ProductCandidate): void;
}

export function CandidateResults({
  search,
  query,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { results, typedCandidate, hasExactMatch } = search;

  return (
    <>
      {results.length > 0 && (
        <Section hasPictures>
          {results.map(candidate => (
            <CandidateRow
              key={candidate.id ?? candidate.name}
              aria-label={t('common.addNamed', { name: candidate.name })}
              candidate={candidate}
              query={query}
              accessory={<IconTile icon="plus" />}
              onPress={() => onSelect(candidate)}
            />
          ))}
        </Section>
      )}
      {!hasExactMatch && (
        <Section>
          <Row
            title={t('products.addAsNew', { name: typedCandidate.name })}
            titleColor="accent"
            picture={<IconTile icon="plus" />}
            onPress={() => onSelect(typedCandidate)}
          />
        </Section>
      )}
    </>
  );
}
