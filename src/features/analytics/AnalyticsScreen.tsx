import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { NoAccounts } from '@/components/finance/NoAccounts';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Account } from '@/domain/finance/account';
import { shiftRange } from '@/domain/finance/analyticsPeriod';
import { formatDateRange } from '@/domain/finance/formatDateRange';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { BUDGET_TOPICS, useAccounts } from '@/hooks/useFinance';
import { getAnalytics, type Analytics } from '@/services/finance/analytics';
import { SPACING } from '@/theme';

import { AdherenceCard } from './AdherenceCard';
import { BalanceCard } from './BalanceCard';
import { CashFlowCard } from './CashFlowCard';
import { PeriodPicker } from './PeriodPicker';
import { SpendingCard } from './SpendingCard';
import { SummaryTiles } from './SummaryTiles';
import { useAccountFilter } from './useAccountFilter';
import { useAnalyticsPeriod } from './useAnalyticsPeriod';

function AnalyticsCards({ analytics }: { analytics: Analytics }) {
  return (
    <>
      <SummaryTiles analytics={analytics} />
      <SpendingCard analytics={analytics} />
      {/* These cards select by index, so the key resets them when the filter changes. */}
      <Fragment key={JSON.stringify(analytics.filter)}>
        <CashFlowCard analytics={analytics} />
        <BalanceCard analytics={analytics} />
        <AdherenceCard analytics={analytics} />
      </Fragment>
    </>
  );
}

function AnalyticsContent({ accounts }: { accounts: readonly Account[] }) {
  const today = useToday();
  const period = useAnalyticsPeriod();
  const { account, currency, hasSeveralCurrencies, changeAccount, changeCurrency } =
    useAccountFilter(accounts);
  const accountLabel = account?.name ?? 'All accounts';
  const filter = { range: period.range, currency, accountId: account?.id };
  const query = useDatabaseQuery({
    key: ['analytics', filter, today],
    topics: BUDGET_TOPICS,
    keepsPreviousData: true,
    read: (db) => getAnalytics(db, filter, today),
  });

  return (
    <ScrollContent>
      <VStack style={styles.controls}>
        <PeriodPicker period={period} />
        <HStack justify="space-between" isWrapping>
          <ChipRow>
            <Chip
              label={accountLabel}
              accessibilityLabel={`Account: ${accountLabel}`}
              isSelected={account !== undefined}
              hasChevron
              onPress={changeAccount}
            />
            {hasSeveralCurrencies && (
              <Chip
                label={currency}
                accessibilityLabel={`Currency: ${currency}`}
                hasChevron
                onPress={changeCurrency}
              />
            )}
          </ChipRow>
          <Text variant="caption" color="textSecondary">
            vs {formatDateRange(shiftRange(period.range, -1), today)}
          </Text>
        </HStack>
      </VStack>
      <QueryView query={query} isInline>
        {(analytics) => <AnalyticsCards analytics={analytics} />}
      </QueryView>
    </ScrollContent>
  );
}

export function AnalyticsScreen() {
  return (
    <QueryView query={useAccounts()}>
      {(accounts) =>
        accounts.length > 0 ? (
          <AnalyticsContent accounts={accounts} />
        ) : (
          <ScrollContent>
            <NoAccounts hint="Add one, and charts will show where your money goes." />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ controls: { marginBottom: -SPACING.xs } });
