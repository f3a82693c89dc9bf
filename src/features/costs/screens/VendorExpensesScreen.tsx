import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo, type ReactElement } from 'react';

import { useRecords } from '../../../shared/hooks/useRecords';
import { useTotals } from '../../../shared/hooks/useTotals';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { IconButton } from '../../../shared/ui/IconButton';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { callVendor } from '../components/callVendor';
import { ExpenseList } from '../components/ExpenseList';
import { OwedCard } from '../components/OwedCard';
import { NO_VENDOR_NAME } from '../domain/vendors';

export function VendorExpensesScreen({
  route,
}: RootScreenProps<'VendorExpenses'>): ReactElement {
  const { projectId } = route.params;
  const navigation = useRootNavigation();
  // The expenses of a deleted vendor move to "No vendor", and this screen follows them.
  const vendor = useRecords('vendor', projectId).find(
    ({ id }) => id === route.params.vendorId,
  );
  const vendorId = vendor?.id ?? null;
  const allExpenses = useRecords('expense', projectId);
  const expenses = useMemo(
    () => allExpenses.filter(expense => expense.vendorId === vendorId),
    [allExpenses, vendorId],
  );
  const { paidCents = 0, owedCents = 0 } =
    useTotals(projectId).byVendor.find(total => total.vendorId === vendorId) ??
    {};
  const formParams = { projectId, vendorId: vendor?.id };

  return (
    <Screen
      title={vendor?.name ?? NO_VENDOR_NAME}
      subtitle={vendor?.trade}
      actions={
        vendor ? (
          <IconButton
            icon={Pencil}
            label="Edit vendor"
            onPress={() => navigation.navigate('VendorForm', formParams)}
          />
        ) : null
      }
    >
      <ExpenseList
        projectId={projectId}
        expenses={expenses}
        header={
          <OwedCard owedCents={owedCents} paidCents={paidCents}>
            {vendor?.phone ? (
              <Button
                label={`Call ${vendor.phone}`}
                icon={Phone}
                variant="tonal"
                size="small"
                onPress={() => callVendor(vendor)}
              />
            ) : null}
          </OwedCard>
        }
        emptyState={
          <EmptyState
            size="compact"
            illustration="costs"
            title="No expenses yet"
            message="What you pay and owe will appear here."
          />
        }
      />
      <FloatingButton
        label="Add expense"
        onPress={() => navigation.navigate('ExpenseForm', formParams)}
      />
    </Screen>
  );
}
