import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { resolveLines } from '@/db/shopping/resolve';
import { readNameField } from '@/domain/paste/read-list';
import { ONE } from '@/domain/quantity';
import { editedLine, type Line, type NewLine } from '@/domain/shopping/line';
import { quantityMeant, type Resolved } from '@/domain/shopping/resolved';
import type { Suggestion } from '@/domain/shopping/suggestion';
import type { Goods } from '@/domain/stock/item';
import { pricedFor } from '@/domain/stock/prices';
import { useServices } from '@/hooks/use-app';
import { type Form, useFieldRules, useForm } from '@/hooks/use-form';
import { useRead } from '@/hooks/use-read';
import { useFormat } from '@/hooks/use-settings';
import { tidy } from '@/utils/text';

import { useAddLines, useEditLine } from './use-shopping';

/** A blank category is none that the user chose. */
type Typed = Record<'name' | 'quantity' | 'unit' | 'price' | 'priceQuantity' | 'note' | 'shop', string> & {
  categoryId: string | null;
};
type Values = Goods & Pick<Line, 'categoryId' | 'note' | 'shop'>;

interface LineForm {
  form: Form<Typed>;
  typed: Typed;
  /** What Save would put on the list. */
  outcome: Resolved | undefined;
  fillFrom(suggestion: Suggestion): void;
  startNext(): void;
}

/** Saves only what the user changed, so that a line goes on following its item. */
export function useLineForm(line: Line | undefined): LineForm {
  const format = useFormat();
  const { positiveQuantity } = useFieldRules();
  const { newId } = useServices();
  const [lineId, setLineId] = useState(newId);
  const [picked, setPicked] = useState<Suggestion | null>(null);
  const [add, edit] = [useAddLines(), useEditLine()];

  const wantedOf = ({ name, quantity, unit, categoryId, note, shop }: Values): NewLine => {
    const goods: NewLine = { name, quantity, unit };
    const read = line || (picked?.atHome && picked.name === name) ? goods : readNameField(goods, format);
    return {
      ...read,
      note: note ?? read.note ?? null,
      ...(categoryId !== '' && { categoryId }),
      ...(shop !== (line?.shop ?? null) && { shop }),
    };
  };

  const initial: Typed = {
    name: line?.name ?? '',
    quantity: format.quantity(line?.quantity ?? ONE),
    unit: line?.unit ?? '',
    categoryId: '',
    price: format.typedMoney(line?.price ?? null),
    priceQuantity: format.quantity(line?.priceQuantity ?? null),
    note: line?.note ?? '',
    shop: line?.shop ?? '',
  };
  const form = useForm({
    schema: (rules) =>
      z.object({
        name: rules.name,
        quantity: rules.positiveQuantity,
        unit: rules.unit,
        categoryId: z.string().nullable(),
        price: rules.optionalAmount,
        priceQuantity: rules.optionalPositiveQuantity,
        note: rules.memo,
        shop: rules.optionalName,
      }),
    initial,
    save: ({ price, priceQuantity, ...values }) => {
      const wanted = wantedOf(values);
      if (!line) return add.attempt([{ ...wanted, price, priceQuantity, lineId }]);
      const repriced = price !== line.price || priceQuantity !== line.priceQuantity;
      return edit.attempt(line.id, {
        ...wanted,
        ...(repriced && pricedFor({ ...wanted, price, priceQuantity })),
      });
    },
  });

  const typed = { ...initial, ...useWatch({ control: form.control }) };
  const draft = wantedOf({
    name: tidy(typed.name),
    quantity: positiveQuantity.safeParse(typed.quantity).data ?? ONE,
    unit: tidy(typed.unit),
    categoryId: typed.categoryId,
    note: tidy(typed.note) || null,
    shop: tidy(typed.shop) || null,
  });
  const asked = line ? editedLine(line, draft) : draft;
  const [outcome] = useRead(resolveLines<NewLine>, draft.name ? [asked] : []) ?? [];

  return {
    form,
    typed,
    outcome: draft.name
      ? outcome && (outcome.name === line?.name ? { ...outcome, usual: line } : outcome)
      : undefined,
    fillFrom: (suggestion) => {
      setPicked(suggestion);
      form.set('name', suggestion.name);
      if (!suggestion.atHome) return;
      form.set('unit', suggestion.unit);
      if (line || typed.quantity !== initial.quantity) return;
      form.set('quantity', format.quantity(quantityMeant({ quantity: ONE, omits: 'amount' }, suggestion)));
    },
    startNext: () => {
      setLineId(newId());
      setPicked(null);
      form.reset();
      form.focus('name');
    },
  };
}
