import { MOST_MONEY, refuseIf, sum, without } from './basics';
import { spend } from './ledger';
import { itemChangedBy, lotOf, put, quantityOf, take, UNDATED, undoable } from './lots';
import { answer } from './stock';

export const finishTrip = undoable((ref, { date, lines, earlier, expense }) => {
  answer(ref, earlier);
  const costs = lines.map(({ id, price, priceQuantity, ...pack }) => {
    const line = ref.bought.find(({ lineId }) => lineId === id);
    ref.bought = without(ref.bought, line);
    const item = itemChangedBy(ref, line.change);
    if (item) item.price = price ?? item.price;
    if (item) put(item, quantityOf(take(item, line.quantity, [UNDATED])), lotOf(pack));
    // In thousandths of a minor unit, which are whole for the quantities that prices are given for.
    return price ? line.quantity * price * (1000 / priceQuantity) : 0;
  });
  const amount = expense ? (expense.receipt ?? Math.floor((sum(costs) + 500) / 1000)) : 0;
  refuseIf(amount > MOST_MONEY);
  if (amount === 0) return;
  return spend(ref, { ...expense, amount, date });
});
