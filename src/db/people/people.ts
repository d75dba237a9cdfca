import { and, eq, ne, not, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MOST_PEOPLE, type Person, type PersonDraft, personNamed } from '@/domain/people/person';
import { found, RuleError } from '@/domain/rule-error';
import { median } from '@/utils/collections';
import { A_DAY_MS } from '@/utils/days';

import type { Reader, Writer } from '../database';
import { referencesTo } from '../references';
import { type Removed, removeRows } from '../removal';
import { bills } from '../schema/bills';
import { chores } from '../schema/chores';
import { expenses } from '../schema/expenses';
import { people } from '../schema/people';
import { searchTextFor } from '../schema/traits';

/** Whoever is added within this time of the first person has always lived here. Later ones move in. */
const SETTING_UP_MS = 7 * A_DAY_MS;

type Named = Pick<Person, 'id' | 'name'>;

/** In the order in which they were added, the archived last. */
export const listPeople = ({ db }: Reader, condition?: SQL): Promise<(Person & { createdAt: number })[]> =>
  db
    .select()
    .from(people)
    .where(condition)
    .orderBy(people.archived, people.createdAt, sql`rowid`);

/** Whether a division or a rota has this person in it. */
export const mentions = (column: SQLiteColumn, id: string): SQL =>
  sql`instr(${column}, ${JSON.stringify(id)}) > 0`;

/** Whether any record names them, even in the trash. */
export async function hasHistory({ db }: Reader, id: string): Promise<boolean> {
  const inAnyRow = (column: SQLiteColumn, test: SQL): SQL =>
    sql`EXISTS (SELECT 1 FROM ${column.table} WHERE ${test})`;
  const uses = [
    ...referencesTo(people).map((column) => inAnyRow(column, eq(column, id))),
    ...[expenses.division, bills.division, chores.rota].map((column) =>
      inAnyRow(column, mentions(column, id)),
    ),
  ];
  const [used] = await db.get<[number]>(sql`SELECT ${sql.join(uses, sql` OR `)}`);
  return used === 1;
}

function checkRoom(others: readonly Person[]): void {
  if (others.filter(({ archived }) => !archived).length >= MOST_PEOPLE)
    throw new RuleError('people.tooMany', { values: { limit: MOST_PEOPLE } });
}

/** A chore that all who live here do by turns, and that has room for another. */
const isEverybodys = sql`json_array_length(${chores.rota}) BETWEEN 2 AND ${MOST_PEOPLE - 1} AND NOT EXISTS (
  SELECT 1 FROM ${people} WHERE NOT ${people.archived} AND ${people.id} NOT IN (SELECT value FROM json_each(${chores.rota})))`;

export const countEverybodysChores = async ({ db }: Reader): Promise<number> =>
  db.$count(chores, isEverybodys);

/** The first person is me, until another is said to be. */
export async function savePerson(writer: Writer, { joinsTurns, ...draft }: PersonDraft): Promise<void> {
  const { db, now, today } = writer;
  const all = await listPeople(writer);
  const archived = all.some((person) => person.id === draft.id && person.archived);
  const others = all.filter(({ id }) => id !== draft.id);
  if (personNamed(others, draft.name)) throw new RuleError('people.nameTaken', { field: 'name' });
  if (draft.joinedOn && draft.leftOn && draft.leftOn < draft.joinedOn)
    throw new RuleError('people.leftFirst', { field: 'leftOn' });
  if (!archived) checkRoom(others);

  const me = !archived && (draft.me || !others.some((other) => other.me));
  if (me) await db.update(people).set({ me: false }).where(ne(people.id, draft.id));
  const fields = { ...draft, me, searchText: searchTextFor(people, draft) };
  const usualShare = median(others.flatMap((other) => (other.archived ? [] : other.usualShare))) || 1;
  const joinedOn =
    draft.joinedOn ?? (others.some(({ createdAt }) => createdAt < now - SETTING_UP_MS) ? today : null);
  if (joinsTurns) {
    await db
      .update(chores)
      .set({ rota: sql`json_insert(${chores.rota}, '$[#]', ${draft.id})` })
      .where(and(isEverybodys, not(mentions(chores.rota, draft.id))));
  }
  await db
    .insert(people)
    .values({ ...fields, archived, joinedOn, usualShare, createdAt: now })
    .onConflictDoUpdate({ target: people.id, set: { ...fields, joinedOn: draft.joinedOn ?? undefined } });
}

/** Gives the id back for Undo, or null if they were archived already. */
export async function archivePerson({ db, today }: Writer, { id }: Named): Promise<string | null> {
  const [person] = await db
    .update(people)
    .set({ archived: true, leftOn: today })
    .where(and(eq(people.id, id), eq(people.archived, false)))
    .returning();
  if (person?.me) throw new RuleError('people.meStays');
  return person ? id : null;
}

export async function bringPersonBack(writer: Writer, id: string): Promise<void> {
  const all = await listPeople(writer);
  if (!found(all.find((person) => person.id === id)).archived) return;
  checkRoom(all);
  await writer.db
    .update(people)
    .set({ archived: false, leftOn: null, me: !all.some(({ me }) => me) })
    .where(eq(people.id, id));
}

export async function deletePerson(writer: Writer, { id }: Named): Promise<Removed | null> {
  const present = await listPeople(writer, eq(people.archived, false));
  if (present.length > 1 && present.some((person) => person.id === id && person.me))
    throw new RuleError('people.meStays');
  if (await hasHistory(writer, id)) throw new RuleError('people.archiveHint');
  return removeRows(writer, [people, eq(people.id, id)]);
}
