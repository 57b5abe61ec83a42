import { useEffect, useState } from 'react';

/** The address that the app stores are given for support and for deletion requests. */
const HELP_PATH = '/help';

const isAtHelp = (): boolean => location.pathname.replace(/\/$/, '') === HELP_PATH;

export interface PublicHelp {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Whether Help is open on a screen that comes before the tabs. The browser's Back closes it too. */
export function usePublicHelp(): PublicHelp {
  const [isOpen, setOpen] = useState(isAtHelp);
  useEffect(() => {
    const follow = (): void => setOpen(isAtHelp());
    addEventListener('popstate', follow);
    return () => removeEventListener('popstate', follow);
  }, []);

  return {
    isOpen,
    open() {
      history.pushState(HELP_PATH, '', HELP_PATH);
      setOpen(true);
    },
    close() {
      // Someone who came straight to the address has no entry of ours to go back to.
      if (history.state === HELP_PATH) history.back();
      else history.replaceState(null, '', '/');
      setOpen(false);
    },
  };
}
