import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import FileBox from 'lucide-react-native/icons/file-box';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DeviceModelRow } from '@/components/library/DeviceModelRow';
import { BrandHeader } from '@/components/signIn/BrandHeader';
import { EmailForm } from '@/components/signIn/EmailForm';
import { SignInLayout } from '@/components/signIn/SignInLayout';
import { useAuthState } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsServerReachable } from '@/hooks/useSignIn';
import type { ScreenProps } from '@/navigation/types';
import { convertDeviceModel } from '@/services/library';
import { useDeviceIndexStore } from '@/store/deviceIndexStore';
import { useIncomingFileStore } from '@/store/incomingFileStore';
import { spacing } from '@/theme';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { endReason } = useAuthState();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  const deviceModels = useDeviceIndexStore(state => state.models);
  const hasPendingFiles = useIncomingFileStore(state => state.hasPendingFiles);

  return (
    <SignInLayout hasGradient>
      <BrandHeader showsArtwork={deviceModels.length === 0} />
      {!(isOnline && isServerReachable) && (
        <Banner
          tone="warning"
          icon={WifiOff}
          title="Connect to sign in"
          message={isOnline ? "Cutaway can't be reached right now." : "You're offline."}
        />
      )}
      {endReason === 'expired' && (
        <Banner tone="info" icon={Clock} title="Your session has expired" message="Sign in again to continue." />
      )}
      {hasPendingFiles && (
        <Banner tone="info" icon={FileBox} title="Sign in to open the shared model" message="It costs no credits." />
      )}
      <EmailForm
        disabled={!isOnline}
        onCodeSent={(email, resendTime) => navigation.navigate('SignInCode', { email, resendTime })}
      />

      {deviceModels.length > 0 && (
        <Card style={styles.deviceModels}>
          <SectionTitle>On this device · Read-only</SectionTitle>
          {deviceModels.map(model => (
            <Touchable
              key={model.id}
              aria-label={`Open ${model.name}`}
              onPress={() => navigation.navigate('ReadOnlyViewer', { modelId: model.id })}
            >
              <DeviceModelRow model={convertDeviceModel(model)}>
                <Icon icon={ChevronRight} color="textMuted" />
              </DeviceModelRow>
            </Touchable>
          ))}
        </Card>
      )}

      <View style={styles.footer}>
        <Icon icon={Coins} size={16} color="textMuted" />
        <Text variant="footnote" color="textMuted" style={styles.footerText}>
          Signing up is free and includes{' '}
          <Text variant="footnote" font="semibold">
            5 credits
          </Text>
        </Text>
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  deviceModels: { marginTop: spacing.md },
  footer: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
  },
  footerText: { flexShrink: 1 },
});
