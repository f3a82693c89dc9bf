import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OwedCard } from './OwedCard';
import { VendorRow } from './VendorRow';
import { useRecords } from '../../../shared/hooks/useRecords';
import { useTotals } from '../../../shared/hooks/useTotals';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { getRowPosition } from '../../../shared/ui/rowPosition';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { NO_VENDOR_NAME } from '../domain/vendors';

export function VendorsSection({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const navigation = useRootNavigation();
  const vendors = useRecords('vendor', projectId);
  const { byVendor, paidCents, owedCents } = useTotals(projectId);
  const totals = [
    ...byVendor.filter(total => total.vendorId !== null),
    ...byVendor.filter(total => total.vendorId === null),
  ];
  const addVendor = () => navigation.navigate('VendorForm', { projectId });

  if (vendors.length === 0) {
    return (
      <ScreenScroll isRefreshable>
        <EmptyState
          illustration="vendors"
          title="No vendors yet"
          message="Add your contractors and shops to see what each has been paid and is owed."
          action={{ label: 'Add vendor', icon: Plus, onPress: addVendor }}
        />
      </ScreenScroll>
    );
  }
  return (
    <>
      <ScreenList
        isRefreshable
        hasFloatingButton
        data={totals}
        keyExtractor={total => total.vendorId ?? NO_VENDOR_NAME}
        ListHeaderComponent={
          <View className="pb-3">
            <OwedCard owedCents={owedCents} paidCents={paidCents} />
          </View>
        }
        renderItem={({ item: total, index }) => (
          <ListCardItem position={getRowPosition(index, totals.length)}>
            <VendorRow
              vendor={vendors.find(vendor => vendor.id === total.vendorId)}
              total={total}
              onPress={() =>
                navigation.navigate('VendorExpenses', {
                  projectId,
                  vendorId: total.vendorId,
                })
              }
            />
          </ListCardItem>
        )}
      />
      <FloatingButton label="Add vendor" onPress={addVendor} />
    </>
  );
}
