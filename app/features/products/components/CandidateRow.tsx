import type { ReactNode } from 'react';

import { ProductTile } from '@app/components/PictureTile';
import { Row, type RowProps } from '@app/components/rows/Row';
import { Text } from '@app/components/Text';
import type { ProductCandidate } from '@app/data/products';
import { findMatchRange } from '@app/data/productSearch';

import { useProductFacts } from '../hooks/useProductFacts';

interface Props extends Pick<RowProps, 'aria-label' | 'accessory' | 'onPress'> {
  candidate: ProductCandidate;
  /** The searched text, which is shown in bold. */
  query: string;
}

export function CandidateRow({
  candidate,
  query,
  ...rowProps
}: Props): ReactNode {
  const facts = useProductFacts(candidate);
  const { name } = candidate;
  const { start = 0, end = 0 } = findMatchRange(name, query) ?? {};

  const title = (
    <Text numberOfLines={3}>
      {name.slice(0, start)}
      <Text weight="bold">{name.slice(start, end)}</Text>
      {name.slice(end)}
    </Text>
  );
  return (
    <Row
      {...rowProps}
      title={title}
      subtitle={facts}
      picture={<ProductTile product={candidate} />}
    />
  );
}
