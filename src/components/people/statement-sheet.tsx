import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chip';
import { ShareSheet } from '@/components/ui/overlay/share-sheet';
import { useStatement } from '@/hooks/people/use-balances';
import { useFormat, useToday } from '@/hooks/use-settings';
import { statementText } from '@/i18n/people-text';
import { addDays } from '@/utils/days';

const LENGTHS = [30, 90, 365] as const;

export function StatementSheet(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [length, setLength] = useState<number>(LENGTHS[0]);
  const statement = useStatement(addDays(useToday(), -length));
  if (!statement) return null;
  return (
    <ShareSheet
      title={t('balances.statement')}
      fileName="statement.txt"
      text={statementText(t, format, statement)}
    >
      <ChoiceChips
        scrolls
        label={t('balances.history')}
        options={LENGTHS.map((days) => ({ value: days, label: t('people.lastDays', { days }) }))}
        value={length}
        onChange={setLength}
      />
    </ShareSheet>
  );
}
