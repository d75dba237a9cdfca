import { listLines } from '@/db/shopping/list';
import { finishTrip, undoTrip } from '@/db/shopping/trips';
import { restoreSnapshot } from '@/db/snapshot';
import { saveAnswers } from '@/db/stock/check';
import { answerFilingOffer } from '@/db/stock/filing';
import { listStock } from '@/db/stock/listing';
import { movePortion, openPortion } from '@/db/stock/packs';
import { portionsOf } from '@/domain/stock/holding';

import { undoable } from '../reference/lots';
import * as stock from '../reference/stock';
import * as trips from '../reference/trips';
import { ALL } from '../user';

const itemsOf = (user) => user.home.read(listStock, ALL, 'all', { text: '' });
const restored = { undo: restoreSnapshot, untilNextWrite: true };

async function aPart(user) {
  const item = user.pick(await itemsOf(user));
  const from = user.pick(portionsOf(item));
  return { item, from, quantity: user.pick([from.quantity, user.quantity()]) };
}

const answersFor = (user, items) =>
  items.map((item) => ({
    named: item,
    itemId: item.id,
    outOf: item.quantity,
    gone: portionsOf(item)
      .filter(() => user.chance(0.5))
      .map((portion) => ({ ...portion, quantity: Math.min(portion.quantity, user.quantity()) })),
  }));

/** What keeps stock true: trips, checks, filing, opening and freezing. */
export const UPKEEP = [
  {
    write: finishTrip,
    undo: undoTrip,
    untilNextWrite: true,
    odds: 0.5,
    async choose(user) {
      const [priced, expiryDate] = [user.priced(), user.maybe(user.day(-2, 12))];
      const lines = user.someOf(await user.home.read(listLines, 'bought')).map(({ id }) => ({
        id,
        expiryDate,
        estimated: user.chance(0.5),
        ...(user.chance(0.8) ? priced : { price: null, priceQuantity: null }),
      }));
      const earlier = answersFor(
        user,
        (await itemsOf(user)).filter(() => user.chance(0.3)),
      );
      const receipt = user.chance(0.3) ? user.amount() : null;
      const expense = { categoryId: await user.categoryId(), note: user.text(), receipt };
      return { date: user.day(), lines, earlier, expense: user.chance(0.8) ? expense : null };
    },
    effect: trips.finishTrip,
  },
  {
    write: saveAnswers,
    ...restored,
    odds: 0.5,
    choose: async (user) => answersFor(user, user.someOf(await itemsOf(user))),
    effect: undoable(stock.answer),
  },
  {
    write: answerFilingOffer,
    ...restored,
    odds: 0.2,
    async choose(user) {
      const filing = { categoryId: await user.categoryId('item'), placeId: await user.categoryId('place') };
      return [user.someOf(await itemsOf(user)).map((item) => ({ ...item, ...filing })), user.chance(0.7)];
    },
    args: (choice) => choice,
  },
  {
    write: movePortion,
    ...restored,
    odds: 0.5,
    async choose(user) {
      const { quantity, ...part } = await aPart(user);
      const placeId = user.maybe(await user.categoryId('place'));
      return {
        ...part,
        to: { quantity, placeId, expiryDate: user.day(0, 12), openedOn: part.from.openedOn },
      };
    },
    args: ({ item, from, to }) => [item.id, from, to],
    effect: stock.move,
  },
  {
    write: openPortion,
    ...restored,
    odds: 0.5,
    choose: async (user) => ({ ...(await aPart(user)), days: user.int(1, 8) }),
    args: ({ item, from, ...opening }) => [item.id, from, opening],
    effect: stock.open,
  },
];
