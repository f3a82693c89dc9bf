import { CategoryExpensesScreen } from './screens/CategoryExpensesScreen';
import { ChangeOrderFormScreen } from './screens/ChangeOrderFormScreen';
import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { VendorExpensesScreen } from './screens/VendorExpensesScreen';
import { VendorFormScreen } from './screens/VendorFormScreen';

export { BudgetCard } from './components/BudgetCard';
export { VendorField } from './components/VendorField';
export { useConfirmPayment } from './hooks/useConfirmPayment';
export { CostsScreen } from './screens/CostsScreen';

export const costsScreens = {
  ExpenseForm: ExpenseFormScreen,
  CategoryExpenses: CategoryExpensesScreen,
  VendorExpenses: VendorExpensesScreen,
  VendorForm: VendorFormScreen,
  ChangeOrderForm: ChangeOrderFormScreen,
};
