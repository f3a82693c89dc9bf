import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../shared/domain/formatCount';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useProjects } from '../../../shared/hooks/useProjects';
import { useUserSession } from '../../../shared/hooks/useSession';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { IconTile } from '../../../shared/ui/IconTile';
import { Input } from '../../../shared/ui/Input';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { useShareAccountData } from '../../exports';
import { OfflineBanner } from '../../sync';
import { ExportRow } from '../components/ExportRow';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const CONFIRMATION_TEXT = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const { email } = useUserSession().user;
  const projectCount = useProjects().length;
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const sharing = useShareAccountData();
  const [confirmation, setConfirmation] = useState('');
  const typedText = confirmation.trim();
  const isConfirmed = typedText === CONFIRMATION_TEXT;
  const hasWrongCase =
    !isConfirmed && typedText.toUpperCase() === CONFIRMATION_TEXT;
  return (
    <Screen
      title="Delete my data"
      shouldShowSyncStatus={false}
      footer={
        <>
          {isOnline ? null : (
            <OfflineBanner message="Connect to delete your data." />
          )}
          {isOnline && deletion.isError ? (
            <Banner
              tone="destructive"
              message="Couldn't delete your data. Try again in a moment."
            />
          ) : null}
          <Input
            label={`Type ${CONFIRMATION_TEXT} to confirm`}
            value={confirmation}
            error={hasWrongCase ? 'Use capital letters' : undefined}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <Button
            label="Delete everything"
            variant="destructive"
            isDisabled={!isOnline || !isConfirmed || sharing.isPreparing}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      <ScreenScroll>
        <View className="gap-1 pb-1">
          <Text role="heading" variant="title">
            This can't be undone
          </Text>
          <Text color="mutedForeground">
            We delete all of this straight away, and sign you out on every
            phone.
          </Text>
        </View>
        <ListCard>
          {projectCount > 0 ? (
            <ListRow
              leading={<IconTile icon={House} tone="destructive" />}
              title={formatCount(projectCount, 'project')}
              subtitle="Estimates, tasks, costs, quotes and assistant chats"
            />
          ) : null}
          {projectCount > 0 ? (
            <ListRow
              leading={<IconTile icon={Images} tone="destructive" />}
              title="Every photo and receipt"
              subtitle="Originals in your phone's gallery stay"
            />
          ) : null}
          <ListRow
            leading={<IconTile icon={UserRound} tone="destructive" />}
            title="Your account and passkeys"
            subtitle={email}
          />
        </ListCard>
        {projectCount > 0 ? (
          <>
            <SectionHeader title="Keep a copy first" variant="overline" />
            <ListCard>
              <ExportRow {...sharing} />
            </ListCard>
          </>
        ) : null}
      </ScreenScroll>
    </Screen>
  );
}
