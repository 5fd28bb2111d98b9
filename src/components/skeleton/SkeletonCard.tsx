import type { ReactElement } from 'react';
import { Card } from '../common/Card';
import { SkeletonBlock } from './SkeletonBlock';

interface SkeletonCardProps {
  bodyHeight: number;
}

/** A card with a title, a headline and a body. */
export function SkeletonCard({ bodyHeight }: SkeletonCardProps): ReactElement {
  return (
    <Card>
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="60%" height={36} />
      <SkeletonBlock height={bodyHeight} />
    </Card>
  );
}
