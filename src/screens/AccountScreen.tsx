import { useNavigation } from '@react-navigation/native';
import FileBox from 'lucide-react-native/icons/file-box';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { DeleteAccountButton } from '@/components/account/DeleteAccountButton';
import { OfflineModels } from '@/components/account/OfflineModels';
import { SignOutButton } from '@/components/account/SignOutButton';
import { StorageSummary } from '@/components/account/StorageSummary';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { Icon } from '@/components/common/Icon';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { useSession } from '@/contexts/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { useLibrary } from '@/hooks/useLibrary';
import type { RootNavigation } from '@/navigation/types';
import { sumStoredBytes } from '@/services/library';
import { setPreferences, usePreferencesStore } from '@/store/preferencesStore';
import { createThemedStyles, radii, spacing } from '@/theme';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AccountScreen() {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { email } = useSession();
  const account = useAccount();
  const offlineModels = useLibrary().models.filter(model => model.offline);
  const selectedTheme = usePreferencesStore(state => state.theme);

  return (
    <Screen title="Account">
      <ScrollContent>
        <ConnectionBanner
          offlineTitle="You're offline."
          offlineMessage="Deleting your account needs a connection."
          hasRefreshFailed={account.isError}
          onRetry={account.refetch}
        />
        <Card accessible style={styles.profile}>
          <View style={styles.avatar}>
            <Icon icon={UserRound} size={20} color="textMuted" />
          </View>
          <View style={styles.profileText}>
            <Text variant="footnote" color="textMuted">
              Signed in as
            </Text>
            <Text variant="headline" font="semibold">
              {email}
            </Text>
          </View>
        </Card>
        <StorageSummary
          cloudBytes={account.data?.storageUsedBytes}
          isCloudLoading={account.isLoading}
          deviceBytes={sumStoredBytes(offlineModels)}
        />
        <OfflineModels models={offlineModels} />
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={selectedTheme}
            onChange={theme => setPreferences({ theme })}
          />
        </Section>
        <View style={styles.actions}>
          <Button
            label="Supported formats"
            icon={FileBox}
            variant="outline"
            onPress={() => navigation.navigate('Formats')}
          />
          <SignOutButton offlineModels={offlineModels} />
          <DeleteAccountButton />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  profile: { flexDirection: 'row', alignItems: 'center' },
  avatar: { padding: spacing.md, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  profileText: { flex: 1 },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
