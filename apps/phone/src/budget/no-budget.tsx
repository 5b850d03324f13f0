import { STARTER_SETS, type StarterSet } from '@shootday/core';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Button, Empty } from '../kit';
import { useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

export function NoBudget(): ReactNode {
  const act = useAct();
  const sets = useMay('budgetCategory.addStarterSet') ? (Object.keys(STARTER_SETS) as StarterSet[]) : [];
  return (
    <Empty
      icon={Wallet}
      title="This shoot has no budget yet."
      hint="A producer sets its categories, and plans their amounts on the web. A change can be requested without them."
    >
      {sets.map((set) => (
        <Button
          key={set}
          label={`Start with the ${STARTER_SETS[set].title} categories`}
          onPress={() => act('budgetCategory.addStarterSet', { set })}
        />
      ))}
    </Empty>
  );
}
