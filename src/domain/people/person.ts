import { foldKey } from '@/utils/text';

export const MOST_PEOPLE = 20;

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
  /** Their weight in the household's usual split. */
  usualShare: number;
}

export type PersonDraft = Pick<Person, 'id' | 'name' | 'colour' | 'me'>;

/** Those who share costs and chores. Nobody does until there are two. */
export function membersOf(people: readonly Person[]): Person[] {
  const present = people.filter(({ archived }) => !archived);
  return present.length > 1 ? present : [];
}

export const personNamed = (people: readonly Person[], name: string): Person | undefined =>
  people.find((person) => foldKey(person.name) === foldKey(name));

export const nameOf = (people: readonly Person[], id: string): string =>
  people.find((person) => person.id === id)?.name ?? '';
