import { dayIn, monthNumber } from '../../../proof/reference/basics';

/** The eve of the last month in the unbroken run of its instances. */
function caughtUpTo(bill, instances) {
  const has = (month) => instances.some((one) => one.bill_id === bill.id && monthNumber(one.month) === month);
  let month = monthNumber(bill.first_month);
  if (!has(month)) return null;
  while (has(month + bill.interval_months)) month += bill.interval_months;
  return dayIn(month - 1, 31);
}

export const upgrade = ({ bills, bill_instances }) => ({
  bills: bills.map((bill) => ({
    ...bill,
    income: 0,
    interval_weeks: null,
    caught_up_to: caughtUpTo(bill, bill_instances),
    scheduled_on: null,
    clock_back_on: null,
  })),
  bill_instances: bill_instances.map(({ month, ...instance }) => ({
    ...instance,
    amount: bills.find(({ id }) => id === instance.bill_id).amount,
  })),
});
