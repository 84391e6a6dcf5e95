import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';
import type { Insight, InsightKind } from '@/lib/insights';

import { Card, Divider } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Caption, Text } from '../ui/Text';

const KIND_STYLES: Record<InsightKind, { label: string; icon: IconName; color: ColorName }> = {
  positive: { label: 'Helps', icon: 'trending-up', color: 'highText' },
  negative: { label: 'Makes days harder', icon: 'trending-down', color: 'mediumText' },
  oftenUndone: { label: 'Often left', icon: 'hourglass-outline', color: 'textSecondary' },
};

function describeCounts(insight: Insight): string {
  const { listedDayCount, doneDayCount, perfectDayCount, otherDayCount, otherPerfectDayCount } = insight;
  if (insight.kind === 'oftenUndone') return `Done on ${doneDayCount} of ${listedDayCount} days`;
  return `${perfectDayCount} of ${listedDayCount} days perfect, ${otherPerfectDayCount} of ${otherDayCount} without`;
}

function InsightRow({ insight }: { insight: Insight }): ReactNode {
  const { label, icon, color } = KIND_STYLES[insight.kind];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <Text numberOfLines={2} style={layout.shrink}>
            {insight.title}
          </Text>
          <Caption isBold color={color}>
            {label}
          </Caption>
        </View>
        <Caption>{describeCounts(insight)}</Caption>
      </View>
    </View>
  );
}

export function InsightsCard({ insights }: { insights: Insight[] }): ReactNode {
  return (
    <Card isList style={styles.card}>
      <Text role="heading" variant="heading" style={styles.heading}>
        What shapes your routine
      </Text>
      {insights.length === 0 && (
        <ListRow
          icon="sparkles-outline"
          title="No clear pattern yet"
          subtitle="Once a task has been on your list for four days, you may see here what helps."
        />
      )}
      {insights.map((insight, index) => (
        <Fragment key={insight.title}>
          {index > 0 && <Divider />}
          <InsightRow insight={insight} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
