import { previewCurrencyChange, rescaleTo } from '@/db/currency';
import { inTransaction } from '@/db/transaction';
import { isCurrency } from '@/domain/money';
import { RuleError } from '@/domain/rule-error';

import { inTurn } from './backup/in-turn';
import { withSafetyCopy } from './backup/safety-copies';
import type { AppContext } from './context';

export const changeCurrency = ({ database, services }: AppContext, to: string): Promise<void> =>
  inTurn(() =>
    database.exclusive(async (connection, writer) => {
      if (!isCurrency(to)) throw new RuleError('backup.currency.noMatch');
      const { from, tooLarge } = await previewCurrencyChange(writer, to);
      if (from === to) return;
      if (tooLarge) throw new RuleError('backup.currency.tooLarge', { values: { code: to } });
      await withSafetyCopy(services, 'currency', () =>
        inTransaction(connection, () => rescaleTo(writer, to)),
      );
    }),
  );
