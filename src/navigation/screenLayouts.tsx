import type {ReactElement} from 'react';
import {ScreenBoundary} from './ScreenBoundary';
import {ScreenStoreProvider} from './ScreenStoreProvider';

export function renderGuestLayout({children}: {children: ReactElement}): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

export function renderRiderLayout({children}: {children: ReactElement}): ReactElement {
  return (
    <ScreenStoreProvider>
      <ScreenBoundary>{children}</ScreenBoundary>
    </ScreenStoreProvider>
  );
}
