export type CostsSection = 'expenses' | 'changes' | 'quotes' | 'vendors';

export type CostsTabParams = { section?: CostsSection };

export type CostsRoutes = {
  /** `changeOrderId`, `categoryId`, `vendorId` and `isRefund` prefill a new expense. */
  ExpenseForm: {
    projectId: string;
    expenseId?: string;
    changeOrderId?: string;
    categoryId?: string;
    vendorId?: string;
    isRefund?: boolean;
  };
  CategoryExpenses: { projectId: string; categoryId: string };
  /** A null `vendorId` lists the expenses that have no vendor. */
  VendorExpenses: { projectId: string; vendorId: string | null };
  VendorForm: { projectId: string; vendorId?: string };
  ChangeOrderForm: { projectId: string; changeOrderId?: string };
};
