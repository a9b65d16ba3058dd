import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { CONTENT_MAX_WIDTH, ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { BalanceCard } from '@/components/credits/BalanceCard';
import { TransactionRow } from '@/components/credits/TransactionRow';
import { useCredits } from '@/hooks/useCredits';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/navigation/types';
import { spacing, useTheme } from '@/theme';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { query, checkout } = useCredits();
  const refreshProps = usePullToRefresh(query.refetch);

  if (!query.data) {
    return (
      <Screen title="Credits" onBack={navigation.goBack}>
        <ScrollContent>
          <QueryFallback query={query} subject="your credits" />
        </ScrollContent>
      </Screen>
    );
  }

  const { balance, checkoutAvailable } = query.data.pages[0];
  const transactions = query.data.pages.flatMap(page => page.transactions);

  const header = (
    <View style={styles.header}>
      <ConnectionBanner
        offlineTitle="You're offline. Connect to buy credits."
        offlineMessage="This is your last known balance."
        hasRefreshFailed={query.isError}
        onRetry={query.refetch}
      />
      <BalanceCard
        balance={balance}
        isCheckoutAvailable={checkoutAvailable}
        isOpeningCheckout={checkout.isPending}
        onBuy={() => checkout.mutate({ balanceBefore: balance })}
      />
      <Section title="History" />
    </View>
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <Screen title="Credits" onBack={navigation.goBack}>
      <View style={styles.column}>
        <FlashList
          data={transactions}
          keyExtractor={transaction => transaction.id}
          renderItem={({ item, index }) => (
            <TransactionRow transaction={item} isFirst={index === 0} isLast={index === transactions.length - 1} />
          )}
          ListHeaderComponent={header}
          ListFooterComponent={
            query.isFetchingNextPage ? <ActivityIndicator color={colors.textMuted} style={styles.spinner} /> : null
          }
          onEndReached={loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
          {...refreshProps}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  header: { gap: spacing.md },
  spinner: { marginTop: spacing.lg },
});
