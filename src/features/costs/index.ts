export { BudgetCard } from './components/BudgetCard';
export { VendorField } from './components/VendorField';

export const costsScreens = {};
