export type CostsSection = 'expenses' | 'changes' | 'quotes' | 'vendors';

export type CostsTabParams = { section?: CostsSection };

export type CostsRoutes = {
  ExpenseForm: { projectId: string; expenseId?: string };
  VendorForm: { projectId: string; vendorId?: string };
  ChangeOrderForm: { projectId: string; changeOrderId?: string };
};
