import type { PropsWithChildren } from 'react';

export function ErrorBoundary({ children }: PropsWithChildren) {
  return children;
}
