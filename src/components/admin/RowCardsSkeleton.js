import { ListCard } from '../ui/Card';
import { SkeletonList, SkeletonRow } from '../ui/Skeleton';

/** The shape of a list whose cards hold one ListRow each. */
export function RowCardsSkeleton() {
  return (
    <SkeletonList
      count={6}
      item={
        <ListCard>
          <SkeletonRow />
        </ListCard>
      }
    />
  );
}
