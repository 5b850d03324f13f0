import { useEffect } from 'react';

/** Takes a sign-in link out of a browser's address, where it would be bookmarked, or offered again after sign-out. */
export function useForgetLink(signedIn: boolean): void {
  useEffect(() => {
    if (signedIn && globalThis.history && /[#&](link|email)=/.test(location.hash))
      history.replaceState(history.state, '', location.pathname + location.search);
  }, [signedIn]);
}
