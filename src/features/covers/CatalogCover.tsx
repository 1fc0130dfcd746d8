import type { ReactElement, ReactNode } from 'react';

import type { ImageSize } from '../../api/imageUrl';
import { Cover } from '../../components/Cover';
import { type CoverSource, useCoverUri } from './useCoverUri';

interface CatalogCoverProps extends CoverSource {
  title: string;
  width: number;
  /** `grid` is the default even for small covers, because it is the size most often cached. */
  size?: ImageSize;
  children?: ReactNode;
}

export function CatalogCover({
  title,
  width,
  size = 'grid',
  children,
  ...source
}: CatalogCoverProps): ReactElement {
  return (
    <Cover title={title} uri={useCoverUri(source, size)} width={width}>
      {children}
    </Cover>
  );
}
