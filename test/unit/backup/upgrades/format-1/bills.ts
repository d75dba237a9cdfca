import { monthNumber } from '../../../proof/reference/basics';

/** The last day in the unbroken run of its instances. */
function caughtUpTo(bill, instances) {
  const dayIn = (month) =>
    instances.find((one) => one.bill_id === bill.id && monthNumber(one.month) === month)?.due_date;
  let last = null;
  for (let month = monthNumber(bill.first_month); dayIn(month); month += bill.interval_months)
    last = dayIn(month);
  return last;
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
