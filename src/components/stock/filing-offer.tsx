import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/categories/category-icon';
import { Button } from '@/components/ui/button';
import { FormGroup } from '@/components/ui/form/form-group';
import { IconDisc } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Row } from '@/components/ui/row';
import { Caption } from '@/components/ui/text';
import type { Filing } from '@/domain/stock/item';
import { useAnswerFilingOffer, useFilingOffer } from '@/hooks/stock/use-filing-offer';
import { useCategories } from '@/hooks/use-categories';
import { useSheet } from '@/hooks/use-sheet';
import { categoryName } from '@/i18n/names';
import { openSheet } from '@/store/sheets.store';

import { OfferBar } from './offer-bar';

/** Offers to file the items that have no category. Either answer ends it for them. */
export function FilingOffer({ paused }: { paused: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const offer = useFilingOffer(paused);
  if (!offer?.length) return null;
  const title = t('stock.filing.offer', { count: offer.length });
  return (
    <OfferBar
      icon={<IconDisc name="pricetags" />}
      title={title}
      caption={t('stock.filing.preview')}
      onPress={() => openSheet(<FilingSheet title={title} offer={offer} />)}
    />
  );
}

function FilingSheet({ title, offer }: { title: string; offer: Filing[] }): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const categories = useCategories('item');
  const save = useAnswerFilingOffer();
  const answer = (accepted: boolean): void => {
    close();
    save.run(offer, accepted);
  };
  return (
    <Sheet
      title={title}
      footer={
        <Inline>
          <Button grow variant="secondary" label={t('stock.filing.decline')} onPress={() => answer(false)} />
          <Button grow label={t('stock.filing.accept')} onPress={() => answer(true)} />
        </Inline>
      }
    >
      <Caption>{t('stock.filing.hint')}</Caption>
      <FormGroup>
        {categories?.map((category) => {
          const names = offer.flatMap(({ name, categoryId }) => (categoryId === category.id ? name : []));
          return (
            names.length > 0 && (
              <Row
                key={category.id}
                icon={<CategoryIcon category={category} />}
                title={categoryName(t, category)}
                caption={names}
              />
            )
          );
        })}
      </FormGroup>
    </Sheet>
  );
}
