import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/overlay/sheet';
import { Row } from '@/components/ui/row';
import { Caption, Text } from '@/components/ui/text';
import { openSheet } from '@/store/sheets.store';

interface Licence {
  name: string;
  licence: string;
  /** The title and the copyright lines. */
  heading: string;
  terms: string;
}

export function LicenceRow(props: Licence): ReactElement {
  return (
    <Row
      chevron
      title={props.name}
      caption={props.licence}
      onPress={() => openSheet(<LicenceSheet {...props} />)}
    />
  );
}

function LicenceSheet({ name, heading, terms }: Licence): ReactElement {
  return (
    <Sheet title={name}>
      <Text variant="chip">{heading}</Text>
      <Caption selectable>{terms}</Caption>
    </Sheet>
  );
}
