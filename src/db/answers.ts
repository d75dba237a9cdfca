/** Is told each statement that a query runs. */
export type Note = (statement: string) => void;

interface Answer {
  statements: string[];
  result: Promise<unknown>;
}

/** What the `remembered` queries last answered, each until a table that it read changes. */
export class Answers {
  private readonly byQuery = new Map<object, Map<string, Answer>>();

  /** `note` hears the answer's statements even if they ran long ago, since the asker depends on their tables too. */
  async recall<Result>(
    query: object,
    question: string,
    read: (note: Note) => Promise<Result>,
    note: Note,
  ): Promise<Result> {
    const answers = this.byQuery.get(query) ?? new Map<string, Answer>();
    const statements: string[] = [];
    const answer = answers.get(question) ?? { statements, result: read((sql) => statements.push(sql)) };
    this.byQuery.set(query, answers.set(question, answer));
    try {
      return (await answer.result) as Result;
    } catch (error) {
      answers.delete(question);
      throw error;
    } finally {
      answer.statements.forEach((sql) => note(sql));
    }
  }

  forgetTable(table: string): void {
    this.byQuery.forEach((answers) =>
      answers.forEach(({ statements }, question) => {
        if (statements.some((sql) => sql.includes(table))) answers.delete(question);
      }),
    );
  }

  forgetAll(): void {
    this.byQuery.clear();
  }
}
