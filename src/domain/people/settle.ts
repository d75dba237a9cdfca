import type { Money } from '../money';
import { addTo, type Shares } from './division';

export interface Transfer {
  fromId: string;
  toId: string;
  amount: Money;
}

type Balance = [personId: string, amount: Money];

/** Up to this many balances, every subset is tried. */
const MOST_EXACT = 12;
/** Among more, circles of up to this size are taken out first. */
const LARGEST_SOUGHT = 4;

// A circle is a set of people whose balances sum to zero. It settles with one payment fewer than it has
// people, so the fewest payments come from cutting everybody into the most circles.

function mostCircles(balances: readonly Balance[]): Balance[][] {
  const size = 1 << balances.length;
  const [sums, circles, last] = [new Float64Array(size), new Int8Array(size), new Int8Array(size)];
  for (let set = 1; set < size; set++) {
    let [best, chosen] = [-1, 0];
    for (let place = 0; 1 << place <= set; place++) {
      const without = set & (1 << place) ? (circles[set ^ (1 << place)] as number) : -1;
      if (without <= best) continue;
      best = without;
      chosen = place;
    }
    sums[set] = (sums[set ^ (1 << chosen)] as number) + (balances[chosen] as Balance)[1];
    circles[set] = best + Number(sums[set] === 0);
    last[set] = chosen;
  }

  const found: Balance[][] = [];
  for (let set = size - 1; set > 0; set ^= 1 << (last[set] as number)) {
    if (sums[set] === 0) found.push([]);
    found.at(-1)?.push(balances[last[set] as number] as Balance);
  }
  return found;
}

function findSumming(balances: readonly Balance[], count: number, sum: Money, start = 0): Balance[] | null {
  if (count === 0) return sum === 0 ? [] : null;
  for (let place = start; place < balances.length; place++) {
    const balance = balances[place] as Balance;
    const others = findSumming(balances, count - 1, sum - balance[1], place + 1);
    if (others) return [balance, ...others];
  }
  return null;
}

function circlesOf(balances: readonly Balance[], size = 2): Balance[][] {
  if (balances.length <= MOST_EXACT) return mostCircles(balances);
  if (size > LARGEST_SOUGHT) return [[...balances]];
  const circle = findSumming(balances, size, 0);
  if (!circle) return circlesOf(balances, size + 1);
  const others = balances.filter((balance) => !circle.includes(balance));
  return [circle, ...circlesOf(others, size)];
}

function settleCircle(circle: readonly Balance[]): Transfer[] {
  const side = (sign: number): { id: string; left: Money }[] =>
    circle
      .map(([id, amount]) => ({ id, left: amount * sign }))
      .filter(({ left }) => left > 0)
      .sort((a, b) => b.left - a.left);
  const creditors = side(1);
  return side(-1).flatMap((debtor) =>
    creditors.flatMap((creditor) => {
      const amount = Math.min(debtor.left, creditor.left);
      debtor.left -= amount;
      creditor.left -= amount;
      return amount > 0 ? { fromId: debtor.id, toId: creditor.id, amount } : [];
    }),
  );
}

/** The payments that bring every balance to zero. One above zero is owed money. */
export const fewestPayments = (balances: Shares): Transfer[] =>
  circlesOf([...balances].filter(([, amount]) => amount !== 0)).flatMap(settleCircle);

export function balancesAfter(balances: Shares, payments: readonly Transfer[]): Shares {
  const after = new Map(balances);
  for (const { fromId, toId, amount } of payments) {
    addTo(after, fromId, amount);
    addTo(after, toId, -amount);
  }
  return after;
}

export const settles = (plan: readonly Transfer[], balances: Shares): boolean =>
  [...balancesAfter(balances, plan).values()].every((amount) => amount === 0);

/** What is left to pay after a payment. The rest of the plan stays, unless a part payment opens a shorter way. */
export function planAfter(plan: readonly Transfer[], balances: Shares, paid: Transfer): Transfer[] {
  const planned = plan.find(({ fromId, toId }) => fromId === paid.fromId && toId === paid.toId);
  const left = (planned?.amount ?? 0) - paid.amount;
  if (left === 0) return plan.filter((payment) => payment !== planned);
  const fresh = fewestPayments(balancesAfter(balances, [paid]));
  if (left < 0 || fresh.length < plan.length) return fresh;
  return plan.map((payment) => (payment === planned ? { ...payment, amount: left } : payment));
}
