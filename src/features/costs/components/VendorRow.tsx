import HardHat from 'lucide-react-native/icons/hard-hat';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { callVendor } from './callVendor';
import type { Vendor } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import type { VendorTotal } from '../../../shared/domain/totals/calculateVendorTotals';
import { Badge } from '../../../shared/ui/Badge';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { NO_VENDOR_NAME } from '../domain/vendors';

interface VendorRowProps {
  /** Undefined for the row of expenses that have no vendor. */
  vendor: Vendor | undefined;
  total: VendorTotal;
  onPress: () => void;
}

export function VendorRow({
  vendor,
  total: { paidCents, owedCents },
  onPress,
}: VendorRowProps): ReactElement {
  return (
    <ListRow
      title={vendor?.name ?? NO_VENDOR_NAME}
      subtitle={vendor?.trade}
      leading={
        vendor ? (
          <IconTile icon={HardHat} />
        ) : (
          <IconTile icon={Receipt} tone="neutral" />
        )
      }
      accessory={
        vendor?.phone ? (
          <View className="pr-2">
            <IconButton
              icon={Phone}
              label={`Call ${vendor.name}`}
              variant="tonal"
              onPress={() => callVendor(vendor)}
            />
          </View>
        ) : undefined
      }
      onPress={onPress}
    >
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        {paidCents === 0 && owedCents === 0 ? (
          <Badge label="Nothing paid or owed" />
        ) : null}
        {paidCents === 0 ? null : (
          <Badge tone="success" label={`${formatMoney(paidCents)} paid`} />
        )}
        {owedCents > 0 ? (
          <Badge tone="warning" label={`${formatMoney(owedCents)} owed`} />
        ) : null}
        {owedCents < 0 ? (
          <Badge
            tone="accent"
            label={`${formatMoney(-owedCents)} owed to you`}
          />
        ) : null}
      </View>
    </ListRow>
  );
}
