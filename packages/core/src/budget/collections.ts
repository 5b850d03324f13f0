export { clientAgreements } from './agreement';
export { budgetCategories } from './category';
export { budgetChanges } from './change';
