import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../../shared/hooks/useServices';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { PasskeySection, PrivacySheet } from '../../auth';
import { useShareAccountData } from '../../exports';
import { SyncStateRow } from '../../sync';
import { ExportRow } from '../components/ExportRow';
import { ProfileRow } from '../components/ProfileRow';
import { SignOutRow } from '../components/SignOutRow';

export function AccountScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { appVersion } = useServices();
  const sharing = useShareAccountData();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  return (
    <Screen title="Account" shouldShowSyncStatus={false}>
      <ScreenScroll isRefreshable>
        <ListCard>
          <ProfileRow />
          <SyncStateRow />
          <SignOutRow />
        </ListCard>
        <PasskeySection />
        <SectionHeader title="Your data" variant="overline" />
        <ListCard>
          <ExportRow {...sharing} />
          <ListRow
            leading={<IconTile icon={ShieldCheck} />}
            title="Privacy notice"
            hasChevron
            onPress={() => setIsPrivacyOpen(true)}
          />
          <ListRow
            leading={<IconTile icon={Trash2} tone="destructive" />}
            title="Delete my data"
            titleColor="destructive"
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
        <Text
          variant="footnote"
          color="mutedForeground"
          className="pt-2 text-center"
        >
          RenoKira {appVersion}
        </Text>
      </ScreenScroll>
      <PrivacySheet
        isOpen={isPrivacyOpen}
        onClose={() => setIsPrivacyOpen(false)}
      />
    </Screen>
  );
}
