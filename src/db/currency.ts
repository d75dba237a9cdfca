import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { CurrencyChange } from '@/domain/currency-change';
import { LIMITS } from '@/domain/limits';
import { decimalsOf, type Money } from '@/domain/money';

import type { Reader, Writer } from './database';
import { insertMany } from './insert-many';
import { keepingSettled } from './people/repayments';
import { MONEY_COLUMNS } from './schema/all';
import { jarMoves } from './schema/savings';
import { settings } from './schema/settings';
import { getSettings } from './settings';

const EXAMPLES = 3;

interface Scale {
  /** The amount in the new minor units: half away from zero, and never to zero. */
  apply(amount: SQLWrapper): SQL;
  rounds(amount: SQLWrapper): SQL;
}

function scaleBetween(from: string, to: string): Scale {
  const gained = decimalsOf(to) - decimalsOf(from);
  // Written into the statement, because iOS binds numbers as floats and the division must be whole.
  const factor = sql.raw(String(10 ** Math.abs(gained)));
  if (gained >= 0) return { apply: (amount) => sql`${amount} * ${factor}`, rounds: () => sql`FALSE` };
  return {
    apply: (amount) => sql`sign(${amount}) * max(1, (abs(${amount}) + ${factor} / 2) / ${factor})`,
    rounds: (amount) => sql`${amount} % ${factor} <> 0`,
  };
}

/** Each jar's balance once its moves are rescaled. */
const balancesAfter = ({ db }: Reader, scale: Scale): Promise<[jarId: string, balance: Money][]> =>
  db.values(sql`SELECT ${jarMoves.jarId}, sum(${scale.apply(jarMoves.amount)}) FROM ${jarMoves} GROUP BY 1`);

export async function previewCurrencyChange(reader: Reader, to: string): Promise<CurrencyChange> {
  const { currency: from } = await getSettings(reader);
  const scale = scaleBetween(from, to);
  const money = sql`money`;
  const amounts = sql.join(
    MONEY_COLUMNS.map(
      (column) => sql`SELECT abs(${column}) AS ${money} FROM ${column.table} WHERE ${column} <> 0`,
    ),
    sql` UNION ALL `,
  );
  const [rounded, largest] = await reader.db.get<[number, Money | null]>(
    sql`SELECT count(*) FILTER (WHERE ${scale.rounds(money)}), max(${scale.apply(money)}) FROM (${amounts})`,
  );
  const examples = await reader.db.values<[Money, Money]>(sql`
    SELECT DISTINCT ${money}, ${scale.apply(money)} FROM (${amounts})
    WHERE ${rounded > 0 ? scale.rounds(money) : sql`TRUE`} LIMIT ${EXAMPLES}`);
  const balances = (await balancesAfter(reader, scale)).map(([, balance]) => balance);
  return {
    from,
    to,
    rounded,
    examples: examples.map(([before, after]) => ({ before, after })),
    correctedJars: balances.filter((balance) => balance < 0).length,
    tooLarge: Math.max(largest ?? 0, ...balances) > LIMITS.amount,
  };
}

/** Sets the currency and keeps every amount's face value. */
export async function rescaleTo(writer: Writer, to: string): Promise<void> {
  const { db, today, now, newId } = writer;
  const { currency: from } = await getSettings(writer);
  await db.update(settings).set({ currency: to });
  if (decimalsOf(from) === decimalsOf(to)) return;

  const scale = scaleBetween(from, to);
  const shortfalls = (await balancesAfter(writer, scale)).filter(([, balance]) => balance < 0);
  await keepingSettled(writer, async () => {
    for (const column of MONEY_COLUMNS) {
      await db.run(
        sql`UPDATE ${column.table} SET ${sql.identifier(column.name)} = ${scale.apply(column)} WHERE ${column} <> 0`,
      );
    }
  });
  await insertMany(
    writer,
    jarMoves,
    shortfalls.map(([jarId, balance]) => ({
      id: newId(),
      jarId,
      amount: -balance,
      date: today,
      correction: true,
      createdAt: now,
    })),
  );
}
