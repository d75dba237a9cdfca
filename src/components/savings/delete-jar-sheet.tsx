import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui/form/delete-button';
import { FormGroup } from '@/components/ui/form/form-group';
import { SelectRow } from '@/components/ui/form/rows';
import { Sheet } from '@/components/ui/overlay/sheet';
import { Text } from '@/components/ui/text';
import { type Jar, NEST_EGG_ID, uncommittedIn } from '@/domain/savings/jar';
import { useJars } from '@/hooks/savings/use-savings';
import { useFormat } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { jarName } from '@/i18n/names';

import { jarOptions } from './jar-icon';

interface Props {
  jar: Jar;
  onDelete(heirId: string | null): Promise<unknown>;
}

/** Asks where a jar's money goes before the jar does. */
export function DeleteJarSheet({ jar, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { close } = useSheet();
  const others = useJars()?.filter(({ id }) => id !== jar.id) ?? [];
  const [heirId, setHeirId] = useState<string | null>(NEST_EGG_ID);
  return (
    <Sheet
      title={t('savings.deletion.title', { name: jarName(t, jar) })}
      footer={<DeleteButton onDelete={() => onDelete(heirId)} onDeleted={close} />}
    >
      <Text>{t('savings.deletion.question', { amount: format.money(uncommittedIn(jar)) })}</Text>
      <FormGroup>
        <SelectRow
          label={t('savings.deletion.moveTo')}
          options={[
            ...jarOptions(t, others),
            { value: null, label: t('savings.deletion.takeOut'), picture: 'credit-card' },
          ]}
          value={heirId}
          onChange={setHeirId}
        />
      </FormGroup>
    </Sheet>
  );
}
