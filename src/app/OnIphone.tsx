import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { homeScreen } from '../platform/homeScreen';

const InstallGuide = lazy(() => import('../widgets/install/InstallGuide'));

/** No other device loads the guide. */
export const OnIphone = () =>
  homeScreen && (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <InstallGuide homeScreen={homeScreen} />
      </Suspense>
    </ErrorBoundary>
  );
