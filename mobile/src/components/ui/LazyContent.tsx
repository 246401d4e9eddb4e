import { type ReactElement, type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from './ErrorBoundary';
import { Notice } from './Notice';
import { Spinner } from './QueryView';

/** Hosts a lazily loaded component. In a browser its code can fail to download. */
export function LazyContent({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  return (
    <ErrorBoundary
      renderFallback={() => (
        <Notice
          tone="neutral"
          message={`The ${name} didn't load. Reopen the app when you're online.`}
        />
      )}
    >
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
