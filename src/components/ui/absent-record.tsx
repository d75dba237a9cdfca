import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './card';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { ScrollBody } from './scroll-body';

/** Stands in for a record's screen while the record loads (undefined) or when it is gone (null). */
export function AbsentRecord({ title, record }: { title: string; record: null | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {record === null && (
        <ScrollBody>
          <Card padded>
            <EmptyState icon="help-circle-outline" message={t('errors.gone')} />
          </Card>
        </ScrollBody>
      )}
    </Screen>
  );
}
