import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ResistedSheet } from '@/components/cravings/resisted-sheet';
import { LineSheet } from '@/components/shopping/line-sheet';
import type { IconName } from '@/components/ui/icon';
import { UnsavedInput } from '@/components/ui/overlay/sheet';
import { Segments } from '@/components/ui/segments';
import { mayDiscard } from '@/hooks/use-leave-guard';

import { ExpenseSheet } from './expense-sheet';

const KINDS = ['expense', 'income', 'line', 'resisted'] as const;
type Kind = (typeof KINDS)[number];

/** A narrower phone has no room for four words. */
const ROOM_FOR_WORDS = 360;
const ICONS: Partial<Record<Kind, IconName>> = { line: 'cart-outline', resisted: 'hand-left-outline' };

/** These two share one form, which keeps what was typed. */
const isEntry = (kind: Kind): boolean => kind === 'expense' || kind === 'income';

/** Home's Add: an expense, or by the switch at the top income, a list line or a resisted craving. */
export function QuickAddSheet(): ReactElement {
  const [kind, setKind] = useState<Kind>('expense');
  const heading = <KindSwitch value={kind} onChange={setKind} />;
  if (kind === 'line') return <LineSheet heading={heading} />;
  if (kind === 'resisted') return <ResistedSheet heading={heading} />;
  return <ExpenseSheet heading={heading} draft={{ income: kind === 'income' }} />;
}

function KindSwitch({ value, onChange }: { value: Kind; onChange(kind: Kind): void }): ReactElement {
  const { t } = useTranslation();
  const unsaved = use(UnsavedInput);
  const { width, fontScale } = useWindowDimensions();
  const icons = width / fontScale < ROOM_FOR_WORDS ? ICONS : {};
  return (
    <Segments
      label={t('ledger.quickAdd.label')}
      options={KINDS.map((kind) => ({ value: kind, label: t(`ledger.quickAdd.${kind}`), icon: icons[kind] }))}
      value={value}
      onChange={async (kind) => {
        if (kind !== value && (await mayDiscard(unsaved && !(isEntry(kind) && isEntry(value)))))
          onChange(kind);
      }}
    />
  );
}
