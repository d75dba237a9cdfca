import { groupBy } from '@/utils/collections';
import { truncate } from '@/utils/text';

import { LIMITS } from '../limits';
import {
  type FilingRule,
  type RuleChange,
  ruleIdOf,
  type RuleSubject,
  type RuleTarget,
  sharedName,
} from '../payees/rule';
import { found } from '../rule-error';
import { keyOf } from './categories';
import { categoriesIn, type Decision, type Filing, type Preview } from './preview';
import { type ReadRow, REASONS } from './rows';
import { type EntryRow, isEntryRow, type PreviewRow } from './twins';

const [SIMILAR, UNCLEAR, UNREADABLE, ...LEFT_OUT] = REASONS;

/** What needs an answer or a look, then what is imported, then what is left out. */
const SECTIONS = [
  SIMILAR,
  UNCLEAR,
  'doubtful',
  UNREADABLE,
  'expenses',
  'refunds',
  'income',
  ...LEFT_OUT,
] as const;
export type Section = (typeof SECTIONS)[number];

const SECTION_OF_KIND = { expense: 'expenses', refund: 'refunds', income: 'income' } as const;

/** The rows of one payee, or of one of the file's categories, in one section. */
export interface Group {
  rows: EntryRow[];
  /** Unset for a row that has neither. */
  target?: RuleTarget;
}

/** A row stays where it was read, whatever is decided, so that nothing jumps away under a finger. */
const sectionOf = ({ reason, doubtful, expense }: PreviewRow): Section =>
  reason ?? (doubtful ? 'doubtful' : SECTION_OF_KIND[expense?.kind ?? 'expense']);

function targetOf({ expense }: EntryRow, wanted: RuleSubject): RuleTarget | undefined {
  const subject = (wanted === 'payee' ? expense.payee.key : !expense.category) ? 'payee' : 'category';
  const key = keyOf(expense, subject);
  return key ? { subject, key, incoming: expense.incoming } : undefined;
}

/** A row that lacks what is grouped by goes by the other. */
function groupsOf(rows: EntryRow[], subject: RuleSubject): Group[] {
  const grouped = groupBy(rows, (row) => {
    const target = targetOf(row, subject);
    return target ? ruleIdOf(target) : row;
  });
  return [...grouped.values()].map((members) => ({
    rows: members,
    target: targetOf(found(members[0]), subject),
  }));
}

export interface ListedSection {
  section: Section;
  rows: PreviewRow[];
  /** Those that need filing first, then the largest. None where rows are listed one by one. */
  groups: Group[];
}

export function sectionsOf(all: PreviewRow[], subject: RuleSubject, filing: Filing): ListedSection[] {
  const bySection = groupBy(all, sectionOf);
  const categoryOf = categoriesIn(filing);
  const fallbacks = Object.values(filing.known).map(({ fallback }) => fallback);
  const rankOf = ({ rows }: Group): number =>
    rows.length + (fallbacks.includes(categoryOf(found(rows[0]))) ? all.length : 0);
  return SECTIONS.flatMap((section) => {
    const rows = bySection.get(section);
    if (!rows) return [];
    const groups = groupsOf(section === 'similar' ? [] : rows.filter(isEntryRow), subject)
      .map((group) => ({ group, rank: rankOf(group) }))
      .sort((a, b) => b.rank - a.rank)
      .map(({ group }) => group);
    return { section, rows, groups };
  });
}

export const nameOf = ({ rows, target }: Group): string =>
  target?.subject === 'category'
    ? found(rows[0]).expense.category
    : sharedName(rows.map(({ expense }) => expense.note ?? ''));

const isInQuestion = ({ reason, doubtful }: PreviewRow): boolean =>
  reason ? reason === 'unclear' || reason === 'notSpending' : !!doubtful;

/** One purchase that is left out, or the repayment of a shop's own card, says nothing of that shop's other rows. */
function leavesOutForGood({ rows, target }: Group, all: PreviewRow[]): boolean {
  const first = found(rows[0]);
  if (!isInQuestion(first)) return !first.reason && (!!first.ruled || rows.length > 1);
  if (target?.subject !== 'payee' || target.incoming) return true;
  const isPurchase = ({ expense, reason, doubtful }: PreviewRow): boolean =>
    !reason && !doubtful && expense?.payee.key === target.key && !expense.incoming;
  return !first.expense.payee.chain && !all.some(isPurchase);
}

/** What of a decision on a group holds for the next file too. */
function ruleChangeOf(
  group: Group,
  { included, kind, categories }: Decision,
  all: PreviewRow[],
): RuleChange[] {
  const first = found(group.rows[0]);
  const { reason, expense, ruled, doubtful } = first;
  const categoryId = categories?.expense ?? categories?.income;
  const choice: Partial<FilingRule> = categoryId ? { categoryId } : {};
  // That a purchase was not cancelled after all says nothing of its payee.
  const isAboutPayee = isInQuestion(first) || (ruled && !reason);
  if (included === false && leavesOutForGood(group, all)) choice.treatment = 'skip';
  // To file a doubtful group is to agree with its kind.
  if (included ?? (doubtful && !reason))
    choice.treatment = isAboutPayee || (kind && kind !== expense.kind) ? (kind ?? expense.kind) : null;
  if (!group.target || Object.keys(choice).length === 0) return [];
  return [{ ...group.target, name: truncate(nameOf(group), LIMITS.name), ...choice }];
}

export function decide(preview: Preview, group: Group, decision: Decision): Preview {
  const decisions = new Map(preview.decisions);
  for (const row of group.rows) decisions.set(row, { ...decisions.get(row), ...decision });
  const standing = { ...decision, kind: decisions.get(found(group.rows[0]))?.kind };
  return {
    ...preview,
    decisions,
    ruleChanges: [...preview.ruleChanges, ...ruleChangeOf(group, standing, preview.rows)],
  };
}

/** A row as the household's rules would have it. A cancelled one stays out. */
export function byRules(row: ReadRow, rules: Map<string, FilingRule>): PreviewRow {
  const { expense, reason } = row;
  if (!expense || reason === 'cancelled' || reason === 'repeated') return row;
  const treatmentBy = (subject: RuleSubject): FilingRule['treatment'] | undefined =>
    rules.get(ruleIdOf({ subject, key: keyOf(expense, subject), incoming: expense.incoming }))?.treatment;
  const kind = treatmentBy('payee') ?? treatmentBy('category');
  if (!kind) return row;
  return kind === 'skip'
    ? { ...row, reason: 'dismissed' }
    : { line: row.line, expense: { ...expense, kind }, ruled: true };
}
