import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { type Exchange, readPaid } from '@/domain/ledger/exchange';
import { RuleError } from '@/domain/rule-error';
import { useFormat } from '@/hooks/use-settings';
import type { Format } from '@/i18n/format';

interface Props {
  typed: string;
  exchange: Exchange | null;
}

function resultOf({ typed, exchange }: Props, format: Format): string {
  try {
    return format.money(readPaid(typed || '0', exchange, format.marks, format.decimals).amount);
  } catch (error) {
    // Save says what is wrong with it.
    if (error instanceof RuleError) return '—';
    throw error;
  }
}

/** What a sum or a foreign amount comes to, and so what Save will record. */
export function AmountResult(props: Props): ReactElement {
  const format = useFormat();
  return (
    <Text tabular aria-live="polite" variant="section" tone="accentText" align="right">
      {`= ${resultOf(props, format)}`}
    </Text>
  );
}
