import type { TFunction } from 'i18next';

import { signedAmountOf } from '@/domain/ledger/expense';
import type { Money } from '@/domain/money';
import {
  balancesOf,
  broughtForward,
  type Dealing,
  isRepayment,
  type Statement,
} from '@/domain/people/balances';
import { type Shares, sharesOf } from '@/domain/people/division';
import { nameOf, type Person } from '@/domain/people/person';
import type { Transfer } from '@/domain/people/settle';
import type { ComingTurn } from '@/domain/people/turns';
import { groupBy } from '@/utils/collections';

import type { Format } from './format';
import { categoryName } from './names';

export function standingText(t: TFunction, balance: Money): string {
  if (balance === 0) return t('balances.even');
  return t(balance > 0 ? 'balances.isOwed' : 'balances.owes');
}

export const payerText = (t: TFunction, name: string, refund: boolean): string =>
  t(refund ? 'sharing.refundedToNamed' : 'sharing.paidByNamed', { name });

/** For the messages that name both ends of a payment. */
export const partiesOf = (
  people: readonly Person[],
  { fromId, toId }: Transfer,
): { from: string; to: string } => ({
  from: nameOf(people, fromId),
  to: nameOf(people, toId),
});

const section = (title: string, lines: readonly string[]): string[] =>
  lines.length > 0 ? [[title, ...lines.map((line) => `- ${line}`)].join('\n')] : [];

/** Every figure that the balances come from, so that they can be added up by hand. */
export function statementText(t: TFunction, format: Format, statement: Statement): string {
  const { accounts, dealings, plan, since } = statement;
  const standings = (balances: Shares): string[] =>
    [...balances]
      .filter(([, balance]) => balance !== 0)
      .map(([id, balance]) =>
        t(balance > 0 ? 'balances.isOwedNamed' : 'balances.owesNamed', {
          name: nameOf(accounts, id),
          amount: format.money(Math.abs(balance)),
        }),
      );

  const lineOf = (dealing: Dealing): string => {
    const day = format.day(dealing.date);
    if (isRepayment(dealing))
      return `${day} · ${t('balances.paid', partiesOf(accounts, dealing))} · ${format.money(dealing.amount)}`;
    const { amount, refund, note, category, paidBy, division } = dealing;
    const shares = [...(division ? sharesOf(amount, division) : [])].map(
      ([id, share]) => `${nameOf(accounts, id)} ${format.money(refund ? -share : share)}`,
    );
    const payer = payerText(t, nameOf(accounts, paidBy ?? ''), refund);
    const heading = [day, note ?? categoryName(t, category), format.money(signedAmountOf(dealing)), payer];
    return `${heading.join(' · ')}\n  ${shares.join(' · ')}`;
  };

  return [
    t('balances.statementSince', { day: format.fullDay(since) }),
    ...section(t('balances.broughtForward'), standings(broughtForward(statement))),
    ...section(t('balances.history'), dealings.map(lineOf)),
    ...section(t('balances.title'), standings(balancesOf(accounts))),
    ...section(
      t('balances.settleUp'),
      plan.map(
        (payment) => `${t('balances.pays', partiesOf(accounts, payment))} · ${format.money(payment.amount)}`,
      ),
    ),
    ...(plan.length === 0 ? [t('balances.allSettled')] : []),
  ].join('\n\n');
}

export const rotaText = (t: TFunction, format: Format, turns: readonly ComingTurn[]): string =>
  [
    t('turns.rota'),
    ...[...groupBy(turns, ({ day }) => day)].flatMap(([day, due]) =>
      section(
        format.dayWithWeekday(day),
        due.map(({ chore, turn }) => (turn ? `${chore.title}: ${turn.name}` : chore.title)),
      ),
    ),
  ].join('\n\n');
