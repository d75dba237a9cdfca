import type { Day } from '@/utils/days';

import { Answers } from './answers';
import migrations from './migrations/bundle.json';

/** Whether a query may now answer differently. */
export type MayDiffer = (query: object) => boolean;

const SELECTS = /^\s*select\b/i;
const WRITES = /^\s*(?:insert (?:or ignore )?into|update(?! or\b)|(delete) from) "?(\w+)/i;

/** The one table that a statement changes. A delete from a table that others refer to may cascade. */
function onlyTableOf(statement: string): string | undefined {
  const [, deletes, table] = WRITES.exec(statement) ?? [];
  return deletes && migrations.some((sql) => sql.includes(`REFERENCES \`${table}\``)) ? undefined : table;
}

/** Learns from the SQL itself what each query reads and what the writes change. In doubt, it says "changed". */
export class Changes {
  readonly answers = new Answers();
  private readonly wordsRead = new WeakMap<object, Set<string>>();
  private tables: Set<string> | 'any' = 'any';
  private day?: Day;

  noteRead(query: object, statement: string): void {
    const words = this.wordsRead.get(query) ?? new Set();
    for (const word of statement.match(/\w+/g) ?? []) words.add(word);
    this.wordsRead.set(query, words);
  }

  noteWrite(statement: string): void {
    if (SELECTS.test(statement)) return;
    const table = onlyTableOf(statement);
    if (!table) return this.noteAnything();
    this.answers.forgetTable(table);
    if (this.tables !== 'any') this.tables.add(table);
  }

  /** Every query is told the day, so any may depend on it. */
  noteDay(day: Day): void {
    if (day !== this.day) this.noteAnything();
    this.day = day;
  }

  noteAnything(): void {
    this.answers.forgetAll();
    this.tables = 'any';
  }

  /** Judges by what was noted since the last call. */
  take(): MayDiffer {
    const { tables } = this;
    this.tables = new Set();
    return (query) => tables === 'any' || [...tables].some((table) => this.wordsRead.get(query)?.has(table));
  }
}
