import { Fragment, type ReactNode } from 'react';
import { IconRowSkeleton } from './IconRowSkeleton';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

const ROW_COUNT = 6;

interface ListSkeletonProps {
  row?: ReactNode;
  hasHeading?: boolean;
}

export function ListSkeleton({ row = <IconRowSkeleton />, hasHeading = true }: ListSkeletonProps) {
  return (
    <Skeleton>
      {hasHeading && <SkeletonBlock className="my-1 h-5 w-32 rounded-full" />}
      <RowGroup>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Fragment key={index}>{row}</Fragment>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
