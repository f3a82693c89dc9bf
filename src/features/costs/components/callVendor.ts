import { Linking } from 'react-native';

import type { Vendor } from '../../../shared/api/records';
import { showNotice } from '../../../shared/ui/notices';
import { getCallUrl } from '../domain/vendors';

export function callVendor({ phone }: Vendor): void {
  Linking.openURL(getCallUrl(phone)).catch(() =>
    showNotice(
      `This device can't make calls. The number is ${phone}.`,
      'error',
    ),
  );
}
