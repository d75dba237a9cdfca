import { dayIn, MOST_MONEY, refuseIf, serial, sum } from './basics';
import { monthOf, totalsOf } from './ledger';

// A budget is the list of all that was done to it, under its category's id or under this.
export const TOTAL = 'total';

export const ruleOf = (ref, id) => [ref.budgets[id]?.at(-1)].find((rule) => rule?.limit);

/** `restart` is the day on which carry-over last began, and `opening` what it began with. */
function change(ref, id, { day = ref.today, limit, restart = null, opening = 0 }) {
  const number = serial();
  (ref.budgets[id] ??= []).push({ number, day, limit, restart, opening });
  return () => void (ref.budgets[id]?.at(-1)?.number === number && ref.budgets[id].pop());
}

export function saveBudget(ref, { id, limit, carryOver }) {
  const rule = ruleOf(ref, id);
  if (rule?.limit === limit && !!rule.restart === carryOver) return;
  change(
    ref,
    id,
    carryOver ? { opening: rule?.opening, limit, restart: rule?.restart ?? ref.today } : { limit },
  );
}

export const deleteBudget = (ref, id) => change(ref, id, { limit: null });

export function resetCarryOver(ref, id) {
  const { limit, restart, opening } = ruleOf(ref, id);
  return restart && (restart !== ref.today || opening !== 0)
    ? change(ref, id, { limit, restart: ref.today })
    : undefined;
}

const ruleIn = (ref, id, month) =>
  ref.budgets[id]?.findLast(({ day }) => Math.min(monthOf(ref, day), monthOf(ref, ref.today)) <= month);

/** Walks from the first month of its carry-over to the one asked for. Null if that had no such budget. */
function standingOf(ref, id, month) {
  const rule = ruleIn(ref, id, month);
  if (!rule?.limit) return null;

  const spent = totalsOf(ref, ({ income, categoryId }) => !income && [TOTAL, categoryId].includes(id));
  let carried = rule.opening;
  const first = rule.restart ? Math.min(monthOf(ref, rule.restart), monthOf(ref, rule.day)) : month;
  for (let earlier = first; earlier < month; earlier++)
    carried += (ruleIn(ref, id, earlier)?.limit ?? 0) - (spent[earlier] ?? 0);
  return { carried, limit: rule.limit + carried, spent: spent[month] ?? 0 };
}

export const budgetsIn = (ref, month) =>
  Object.fromEntries(
    Object.keys(ref.budgets)
      .map((id) => [id, standingOf(ref, id, month)])
      .filter(([, standing]) => standing),
  );

/** The earlier months in which a budget changed. A change overrides any that a wrong clock dated after it. */
function changesOf(ref, id) {
  const thisMonth = monthOf(ref, ref.today);
  const months = (ref.budgets[id] ?? []).map(({ day }) => monthOf(ref, day));
  return months.map((_, index) => Math.min(...months.slice(index))).filter((month) => month < thisMonth);
}

function jointRule(ref, ids, month, day) {
  const standings = ids.flatMap((id) => standingOf(ref, id, month) ?? []);
  const together = (valueOf) => Math.max(-MOST_MONEY, Math.min(MOST_MONEY, sum(standings.map(valueOf))));
  return {
    day,
    limit: together(({ limit, carried }) => limit - carried),
    restart: ids.some((id) => ruleIn(ref, id, month)?.restart) ? day : null,
    opening: together(({ carried }) => carried),
  };
}

function merge(ref, id, heirId, moves) {
  const hasOwn = moves && ruleOf(ref, id);
  if (!hasOwn && !ruleOf(ref, heirId)?.restart) return;
  const ids = hasOwn ? [id, heirId] : [heirId];
  const past = hasOwn ? [...new Set(ids.flatMap((one) => changesOf(ref, one)))].sort() : [];
  const rules = [
    ...past.map((month) => jointRule(ref, ids, month, dayIn(month, ref.monthStart ?? 1))),
    jointRule(ref, ids, monthOf(ref, ref.today), ref.today),
  ];
  for (const rule of rules) change(ref, heirId, rule);
}

export function deleteCategory(ref, { category: { id, scope }, heirId, movesBudget }) {
  const fallback = { expense: 'uncategorized', income: 'other_income' }[scope];
  refuseIf(id === fallback);
  const { expenses, bills, budgets, deletedCategories } = ref;
  const before = JSON.stringify({ expenses, bills, budgets, deletedCategories });

  if (scope === 'expense') merge(ref, id, heirId ?? fallback, movesBudget);
  for (const filed of [...Object.values(expenses), ...Object.values(bills)]) {
    if (filed.categoryId === id) filed.categoryId = heirId ?? fallback;
  }
  delete budgets[id];
  deletedCategories.push(id);
  return () => void Object.assign(ref, JSON.parse(before));
}
