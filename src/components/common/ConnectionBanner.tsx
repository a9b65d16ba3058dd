import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from './Banner';

interface ConnectionBannerProps {
  offlineTitle: string;
  offlineMessage: string;
  /** True if the screen shows stored data because its last fetch failed. */
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Explains why the data on screen may be out of date. Renders nothing while it is current. */
export function ConnectionBanner({ offlineTitle, offlineMessage, hasRefreshFailed, onRetry }: ConnectionBannerProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner tone="warning" icon={WifiOff} title={offlineTitle} message={offlineMessage} />;
  }
  if (hasRefreshFailed) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title="Can't reach Cutaway."
        message="This may be out of date."
        action={{ label: 'Try again', onPress: () => onRetry() }}
      />
    );
  }
  return null;
}
