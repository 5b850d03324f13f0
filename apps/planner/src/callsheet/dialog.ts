import { createContext, type ReactNode, use } from 'react';
import { useAct } from '../sync/use-act';

export interface Dialog {
  title: string;
  content: ReactNode;
}

/** Shows the view's one dialog, or with nothing, closes it. */
export const DialogContext = createContext<(dialog: Dialog | undefined) => void>(() => undefined);

/** Acts, and closes the dialog unless that was refused. */
export function useActAndClose(): ReturnType<typeof useAct> {
  const act = useAct();
  const show = use(DialogContext);
  return async (type, args) => {
    const applied = await act(type, args);
    if (applied) show(undefined);
    return applied;
  };
}
