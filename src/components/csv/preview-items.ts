import type { Group, ListedSection } from '@/domain/csv/groups';
import type { PreviewRow } from '@/domain/csv/twins';
import { ruleIdOf } from '@/domain/payees/rule';

/** How much shows of a section that is left out, while all the sections do. */
const GLIMPSE = 5;

/** A line of the preview's list: a group, a row that stands alone, or a button at its section's end. */
export interface Item {
  key: string;
  listed: ListedSection;
  group?: Group;
  inner?: boolean;
  row?: PreviewRow;
  button?: 'showAll' | 'includeAll';
}

export function itemsOf(sections: ListedSection[], unfolded: string[], whole: boolean): Item[] {
  return sections.flatMap((listed) => {
    const { section, rows, groups } = listed;
    const leftOut = !!rows[0]?.reason && section !== 'similar';
    const most = whole || !leftOut || section === 'unclear' ? Infinity : GLIMPSE;

    const withMembers = (group: Group, place: number): Item[] => {
      const key = `${section} ${group.target ? ruleIdOf(group.target) : place}`;
      const members = unfolded.includes(key) ? group.rows : [];
      const inner = members.map((row, index) => ({
        key: `${index} ${key}`,
        listed,
        group: { rows: [row] },
        inner: true,
      }));
      return [{ key, listed, group }, ...inner];
    };
    const items: Item[] =
      groups.length > 0
        ? groups.slice(0, most).flatMap(withMembers)
        : rows.slice(0, most).map((row, place) => ({ key: `${section} ${place}`, listed, row }));

    if ((groups.length || rows.length) > most) items.push({ key: section, listed, button: 'showAll' });
    else if (leftOut && groups.length > 1) items.push({ key: section, listed, button: 'includeAll' });
    return items;
  });
}
