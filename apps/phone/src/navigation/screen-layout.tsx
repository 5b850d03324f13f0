import { useIsFocused } from '@react-navigation/native';
import { InView } from '@shootday/client/react';
import { type ReactElement, type ReactNode, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScreenFault } from './screen-fault';

/** Hidden screens stop following the day, so that a tap redraws only what is seen. */
function WhileInView({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return <InView value={use(InView) && focused}>{children}</InView>;
}

/** Around every screen. A fault in one would otherwise close the whole app, in the middle of a day. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenFault}>
      <WhileInView>{children}</WhileInView>
    </ErrorBoundary>
  );
}
