import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Stack } from '@/components/ui/layout';
import { StatColumns } from '@/components/ui/stat-columns';
import { suggestedLimit } from '@/domain/budgets/suggested-limit';
import type { Money } from '@/domain/money';
import { useRecentTotals } from '@/hooks/budgets/use-budgets';
import { useMonths } from '@/hooks/use-months';
import { useFormat } from '@/hooks/use-settings';
import { shortMonthName } from '@/i18n/month-text';

interface Props {
  /** Null for the total budget. */
  categoryId: string | null;
  onTake(limit: Money): void;
}

/** A limit to take in one tap, over the three months that it rests on. */
export function LimitSuggestion({ categoryId, onTake }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const months = useMonths();
  const totals = useRecentTotals(categoryId) ?? [];
  const limit = suggestedLimit(
    totals.map(({ total }) => total),
    format.decimals,
  );
  if (limit === null) return null;
  return (
    <Stack>
      <ChipRow>
        <Chip
          icon="bulb-outline"
          label={t('budgets.suggested', { amount: format.roundMoney(limit) })}
          onPress={() => onTake(limit)}
        />
      </ChipRow>
      <StatColumns
        stats={totals.map(({ month, total }) => ({
          label: shortMonthName(format, months, month),
          figure: format.roundMoney(total),
          tone: 'secondary',
        }))}
      />
    </Stack>
  );
}
