import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCount } from '@/utils/format';

interface BalanceCardProps {
  balance: number;
  isCheckoutAvailable: boolean;
  isOpeningCheckout: boolean;
  onBuy: () => void;
}

export function BalanceCard({ balance, isCheckoutAvailable, isOpeningCheckout, onBuy }: BalanceCardProps) {
  const isOnline = useIsOnline();
  return (
    <Card>
      <View accessible aria-label={`Balance: ${formatCount(balance, 'credit')}`}>
        <SectionTitle>Balance</SectionTitle>
        <View style={styles.balanceRow}>
          <Text variant="display" font="bold">
            {balance.toLocaleString('en-US')}
            <Text variant="headline" color="textMuted" style={styles.unit}>
              {balance === 1 ? ' credit' : ' credits'}
            </Text>
          </Text>
          <Text variant="footnote" color="textMuted">
            1 credit per 50 MB
          </Text>
        </View>
      </View>
      <Button
        label="Buy credits"
        icon={ExternalLink}
        disabled={!isOnline || !isCheckoutAvailable}
        loading={isOpeningCheckout}
        onPress={onBuy}
      />
      <Text variant="footnote" color="textMuted" align="center">
        {isCheckoutAvailable ? 'Checkout opens in your browser' : "Buying credits isn't available right now"}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  balanceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  unit: { letterSpacing: 0, lineHeight: undefined },
});
