import { useNavigation, useRoute } from '@react-navigation/native';
import { type ComponentType, useEffect } from 'react';
import { useSheets } from '../kit';
import type { TabScreen } from './routes';

type Screen = TabScreen<'Budget' | 'Releases'>;

/** Opens the sheet of the record that a notice or a mail has led to, once. */
export function useOpenedItem(ItemSheet: ComponentType<{ id: string }>): void {
  const navigation = useNavigation<Screen['navigation']>();
  const id = useRoute<Screen['route']>().params?.open;
  const { open } = useSheets();
  useEffect(() => {
    if (!id) return;
    open(<ItemSheet id={id} />);
    navigation.setParams({ open: undefined });
  }, [id, open, navigation, ItemSheet]);
}
