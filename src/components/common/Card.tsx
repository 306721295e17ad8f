import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Outlines the card in red. */
  isAlert?: boolean;
}

/** Has no padding of its own; most cards add `p-4`. */
export function Card({ isAlert = false, className, ...props }: CardProps) {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border bg-surface',
        isAlert ? 'border-danger-border' : 'border-border',
        className,
      )}
      {...props}
    />
  );
}
