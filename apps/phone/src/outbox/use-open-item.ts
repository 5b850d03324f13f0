import { type ReactNode, useEffect } from 'react';
import { useSheets } from '../kit';

interface Routed {
  route: { params?: { open?: string } };
  navigation: { setParams(params: { open: undefined }): void };
}

/** Opens the sheet of the record that a tapped notice names, once. */
export function useOpenItem({ route, navigation }: Routed, sheetFor: (id: string) => ReactNode): void {
  const { open } = useSheets();
  const id = route.params?.open;
  useEffect(() => {
    if (!id) return;
    open(sheetFor(id));
    navigation.setParams({ open: undefined });
  }, [id, open, sheetFor, navigation]);
}
