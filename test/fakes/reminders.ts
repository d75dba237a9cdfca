const MOST_PENDING_ON_IOS = 64;

/** Records what is scheduled, and fails at what a phone would drop or refuse. */
export function fakeReminders(clock) {
  const handlers = new Set();
  let waitingTap = null;

  const reminders = {
    permission: 'undetermined',
    /** What the user says when asked. */
    answer: 'granted',
    /** `{ time, daily }` or `{ time, dated }`, or null when nothing is planned. */
    planned: null,
    /** The names of the calls that changed something. */
    calls: [],

    async schedule(time, summary) {
      const { dated = [] } = summary;
      if (reminders.permission !== 'granted') throw new Error('Scheduled without permission');
      if (dated.length > MOST_PENDING_ON_IOS) throw new Error(`${dated.length} reminders are too many`);
      if (dated.some(({ at }) => at < clock.now())) throw new Error('Scheduled in the past');
      if (new Set(dated.map(({ day }) => day)).size < dated.length) throw new Error('Two on one day');
      reminders.calls.push('schedule');
      reminders.planned = summary.daily || dated.length > 0 ? { time, ...summary } : null;
    },
    async cancelAll() {
      reminders.calls.push('cancelAll');
      reminders.planned = null;
    },
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.calls.push('requestPermission');
      if (reminders.permission === 'undetermined') reminders.permission = reminders.answer;
      return reminders.permission;
    },
    openSystemSettings: async () => void reminders.calls.push('openSystemSettings'),
    onTap(handler) {
      handlers.add(handler);
      if (waitingTap) handler(waitingTap);
      waitingTap = null;
      return () => void handlers.delete(handler);
    },

    /** The reminder that would show on a day, if any. */
    on: (day) =>
      reminders.planned?.daily ?? reminders.planned?.dated.find((reminder) => reminder.day === day),
    /** Before the app has started, this is the tap that starts it. */
    tap(link) {
      if (handlers.size === 0) waitingTap = link;
      handlers.forEach((handler) => handler(link));
    },
  };
  return reminders;
}
