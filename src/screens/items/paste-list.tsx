import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BoughtOffer } from '@/components/paste/bought-offer';
import { HeadingsOffer } from '@/components/paste/headings-offer';
import { PastePreview } from '@/components/paste/paste-preview';
import { ReceiptNotice } from '@/components/people/receipt-notice';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { InputBox } from '@/components/ui/input-box';
import { Notice } from '@/components/ui/notice';
import { Screen, Toolbar } from '@/components/ui/screen';
import { Caption } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { hasArrived } from '@/domain/paste/pasted-line';
import {
  type Destination,
  DESTINATIONS,
  MOST_LINES,
  type ReadLine,
  readList,
  textOf,
} from '@/domain/paste/read-list';
import { receiptsIn } from '@/domain/people/receipt';
import {
  useListText,
  usePasteToList,
  usePasteToStock,
  useReading,
  useReceiveBought,
} from '@/hooks/paste/use-paste';
import { useReceiptOffers } from '@/hooks/people/use-receipts';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOpenSegment } from '@/hooks/use-navigator';
import { describeError } from '@/i18n/describe-error';

const isUnticked = ({ ticked }: ReadLine): boolean => !ticked;

export function PasteListScreen({ route }: ScreenProps<'PasteList'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(route.params?.text ?? '');
  const [destination, setDestination] = useState<Destination>('shopping');
  const [error, setError] = useState<string | null>(null);
  const pasted = useListText(text);
  const read = useReading(pasted);
  const saveTo = { shopping: usePasteToList(), stock: usePasteToStock() };
  const receive = useReceiveBought();
  const receipts = receiptsIn(text);
  const offers = useReceiptOffers(receipts);
  const unrecorded = offers.filter(({ status }) => status === 'new').length;
  const blank = text.trim() === '';
  const leave = useLeaveGuard(!blank);
  const openSegment = useOpenSegment();
  const bought = read?.filter(({ ticked }) => ticked) ?? [];
  /** The part of the message that is on the list by now. It still says what is left to buy. */
  const [listed, setListed] = useState('');

  const change = (changed: string): void => {
    setText(changed);
    setError(null);
  };

  /** Replaces the lines, and keeps the totals under them. */
  const rewrite = (lines: string): void =>
    change([lines, ...receipts.map(({ source }) => source)].filter(Boolean).join('\n'));

  const finish = (): void => {
    leave();
    openSegment(destination);
  };

  /** Ticked lines, unticked lines and a trip's total have a button each. The screen stays while any is left. */
  const settle = (saving: Promise<unknown>, isLeft: (line: ReadLine) => boolean): void =>
    void saving.then(
      () => {
        const left = readList(pasted)?.filter(isLeft) ?? [];
        if (left.length + unrecorded > 0) rewrite(textOf(left));
        else finish();
      },
      (failure: unknown) => setError(describeError(failure)),
    );

  const saveUnticked = (): void => {
    const saving = saveTo[destination].attempt(pasted).then(() => {
      if (destination === 'shopping') setListed(textOf(readList(pasted)?.filter(isUnticked) ?? []));
    });
    const isOld = bought.length > 0 && bought.every(hasArrived);
    settle(saving, ({ ticked }) => ticked && !isOld);
  };
  const saveTicked = (id: string, again: boolean): void =>
    settle(receive.attempt(id, { ...pasted, text: `${listed}\n${text}` }, again), isUnticked);

  return (
    <Screen
      title={t('paste.title')}
      actions={
        <Button
          label={t(`paste.save.${destination}`)}
          disabled={
            blank || read === null || (bought.length + receipts.length > 0 && bought.length === read?.length)
          }
          onPress={saveUnticked}
        />
      }
    >
      <Toolbar>{error !== null && <Notice tone="negative" message={error} />}</Toolbar>
      <PastePreview
        read={read ?? []}
        destination={destination}
        onRewrite={rewrite}
        header={
          <>
            <Card padded>
              <InputBox
                multiline
                autoFocus
                label={t('paste.text')}
                placeholder={t('paste.example')}
                value={text}
                onChangeText={(typed) => {
                  change(typed);
                  setListed('');
                }}
                style={styles.text}
              />
              <ChoiceChips
                label={t('paste.destination')}
                options={DESTINATIONS.map((value) => ({ value, label: t(`paste.destinations.${value}`) }))}
                value={destination}
                onChange={setDestination}
              />
              <Caption>{t(`paste.hints.${destination}`)}</Caption>
            </Card>
            {read === null && <Notice tone="negative" message={t('paste.tooMany', { limit: MOST_LINES })} />}
            {read && <HeadingsOffer read={read.flatMap(({ parts }) => parts)} onRewrite={rewrite} />}
            {bought.length > 0 && <BoughtOffer bought={bought} onAccept={saveTicked} />}
            {offers.map((offer) => (
              <ReceiptNotice
                key={offer.id}
                offer={offer}
                onRecorded={() => read?.length === 0 && unrecorded === 1 && finish()}
              />
            ))}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { height: 150 } });
