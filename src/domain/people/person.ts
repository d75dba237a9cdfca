import { addDays, type Day } from '@/utils/days';
import { foldKey } from '@/utils/text';

export const MOST_PEOPLE = 20;

/** Every shared entry repeats the ids of its people, so these are short. */
export const PERSON_ID_LENGTH = 8;

/** For how many days after someone has left a bill may still be for their time. */
const LAST_BILLS = 90;

export const PERSON_COLOURS = ['blue', 'orange', 'green', 'pink', 'purple', 'teal', 'grey'] as const;
export type PersonColour = (typeof PERSON_COLOURS)[number];

export interface Person {
  id: string;
  name: string;
  colour: PersonColour;
  /** Whose phone this is. */
  me: boolean;
  /** Has left. Their past and their debts stay, and nothing new falls to them. */
  archived: boolean;
  /** Their first day, if they moved in after the others. */
  joinedOn?: Day | null;
  /** An archived person's first day away. */
  leftOn?: Day | null;
  /** Their weight in the household's usual split. */
  usualShare: number;
}

export interface PersonDraft extends Pick<Person, 'id' | 'name' | 'colour' | 'me' | 'joinedOn' | 'leftOn'> {
  /** Puts them last in each chore that everybody does by turns. */
  joinsTurns?: boolean;
}

/** Those who share costs and chores. Nobody does until there are two. */
export function membersOf(people: readonly Person[]): Person[] {
  const present = people.filter(({ archived }) => !archived);
  return present.length > 1 ? present : [];
}

export const livedHereOn = ({ archived, joinedOn, leftOn }: Person, day: Day): boolean =>
  day >= (joinedOn ?? day) && (!archived || day < (leftOn ?? day));

export const leftLately = ({ leftOn }: Person, today: Day): boolean =>
  !!leftOn && today <= addDays(leftOn, LAST_BILLS);

export const personNamed = (people: readonly Person[], name: string): Person | undefined =>
  people.find((person) => foldKey(person.name) === foldKey(name));

export const nameOf = (people: readonly Person[], id: string): string =>
  people.find((person) => person.id === id)?.name ?? '';
