import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatus } from '@/components/backup/job-status';
import { Button } from '@/components/ui/button';
import { FormGroup } from '@/components/ui/form/form-group';
import { Stack } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Text } from '@/components/ui/text';
import type { CurrencyChange } from '@/domain/currency-change';
import { useJob } from '@/hooks/backup/use-job';
import { useChangeCurrency, useCurrencyChange, useMoneyIn } from '@/hooks/use-currency';
import { useSheet } from '@/hooks/use-sheet';
import type { NamedCurrency } from '@/i18n/currencies';
import { hideToast, showToast } from '@/store/toast.store';

interface Props {
  currency: NamedCurrency;
  onChanged(): void;
}

/** Shows what a change of currency does to the household's own amounts, and makes it. */
export function CurrencySheet({ currency: { code, name }, onChanged }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const change = useCurrencyChange(code);
  const { attempt } = useChangeCurrency();
  const [changing, start] = useJob();

  const apply = async (): Promise<void> => {
    // An Undo that is still on offer holds amounts in the old currency's units.
    hideToast();
    await attempt(code);
    sheet.close();
    onChanged();
    showToast({ message: t('backup.currency.done', { code }) });
  };

  return (
    <Sheet
      title={name}
      footer={
        <>
          <JobStatus job={changing} label={t('backup.currency.working')} />
          <Button
            label={t('backup.currency.confirm', { code })}
            disabled={!change || change.tooLarge || changing.running}
            onPress={() => start(apply)}
          />
        </>
      }
    >
      <Text tabIndex={0} variant="prose" tone="secondary">
        {t('backup.currency.explanation')}
      </Text>
      {change && <Effects {...change} />}
    </Sheet>
  );
}

function Effects({ from, to, rounded, examples, correctedJars, tooLarge }: CurrencyChange): ReactElement {
  const { t } = useTranslation();
  const oldMoney = useMoneyIn(from);
  const newMoney = useMoneyIn(to);
  if (tooLarge) return <Notice tone="negative" message={t('backup.currency.tooLarge', { code: to })} />;
  return (
    <>
      {rounded > 0 && <Notice message={t('backup.currency.rounded', { count: rounded, code: to })} />}
      {examples.length > 0 && (
        <FormGroup>
          <Stack padded>
            {examples.map(({ before, after }) => (
              <Text key={before} tabular variant="row" align="center">
                {t('backup.currency.example', { before: oldMoney(before), after: newMoney(after) })}
              </Text>
            ))}
          </Stack>
        </FormGroup>
      )}
      {correctedJars > 0 && <Notice message={t('backup.currency.corrected', { count: correctedJars })} />}
    </>
  );
}
