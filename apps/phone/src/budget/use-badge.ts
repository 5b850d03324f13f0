import { useFromDay } from '../shoots/shoot-context';

export function useBudgetBadge(): number {
  return useFromDay(({ budgetChanges }) => budgetChanges.where('status', 'pending').length);
}
