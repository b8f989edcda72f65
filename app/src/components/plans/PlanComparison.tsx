import { PLAN_LIMITS, type Plan, type PlanLimits } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatByteCount } from '../../services/formatting/formatByteCount';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../styles/tokens';
import { Pill } from '../primitives/Pill';
import { Text } from '../primitives/Text';
import { RowGroup } from '../rows/RowGroup';

interface LimitRowProps {
  label: string;
  limitName: keyof PlanLimits;
  formatLimit: (limit: number) => string;
}

function formatCountLimit(limit: number): string {
  return Number.isFinite(limit) ? String(limit) : 'Unlimited';
}

function PlanHeading({ plan, isCurrent }: { plan: Plan; isCurrent: boolean }): ReactElement {
  const name = plan === 'pro' ? 'Pro' : 'Free';
  return (
    <View accessible aria-label={isCurrent ? `${name}, current plan` : name} style={styles.planColumn}>
      <Text
        variant="bodyStrong"
        color={plan === 'pro' ? 'accent' : 'onSurface'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {name}
      </Text>
      {isCurrent && (
        <Pill
          label="Current"
          tone={plan === 'pro' ? 'accent' : 'neutral'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        />
      )}
    </View>
  );
}

function LimitRow({ label, limitName, formatLimit }: LimitRowProps): ReactElement {
  const freeLimit = formatLimit(PLAN_LIMITS.free[limitName]);
  const proLimit = formatLimit(PLAN_LIMITS.pro[limitName]);
  return (
    <View accessible aria-label={`${label}: ${freeLimit} on Free, ${proLimit} on Pro`} style={styles.row}>
      <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.labelColumn}>
        {label}
      </Text>
      <View style={styles.planColumn}>
        <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>{freeLimit}</Text>
      </View>
      <View style={styles.planColumn}>
        <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {proLimit}
        </Text>
      </View>
    </View>
  );
}

export function PlanComparison({ currentPlan }: { currentPlan: Plan }): ReactElement {
  return (
    <RowGroup>
      <View style={[styles.row, styles.headingRow]}>
        <View style={styles.labelColumn} />
        <PlanHeading plan="free" isCurrent={currentPlan === 'free'} />
        <PlanHeading plan="pro" isCurrent={currentPlan === 'pro'} />
      </View>
      <LimitRow label="Boards" limitName="maxActiveBoards" formatLimit={formatCountLimit} />
      <LimitRow label="Members per board" limitName="maxMembersPerBoard" formatLimit={formatCountLimit} />
      <LimitRow label="File size" limitName="maxAttachmentBytes" formatLimit={formatByteCount} />
      <LimitRow label="Storage" limitName="maxStorageBytes" formatLimit={formatByteCount} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingVertical: spacing.sm },
  headingRow: { alignItems: 'flex-start' },
  labelColumn: { flex: 5 },
  planColumn: { flex: 3, alignItems: 'center', gap: 2 },
});
