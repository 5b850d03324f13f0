import { type ComponentType, useCallback } from 'react';
import { useSheets } from '../kit';
import { useParamOnce } from './use-param-once';

/** Opens the sheet of the record that a notice or a mail has led to, once. */
export function useOpenedItem(ItemSheet: ComponentType<{ id: string }>): void {
  const { open } = useSheets();
  const openItem = useCallback((id: string) => open(<ItemSheet id={id} />), [open, ItemSheet]);
  useParamOnce('open', openItem);
}
