import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useServices } from '@/hooks/use-app';
import { themedStyles } from '@/hooks/use-theme';
import { showFailure } from '@/hooks/use-write';
import { showToast } from '@/store/toast.store';

import { Button } from '../button';
import { Inline } from '../layout';
import { Text } from '../text';
import { Sheet } from './sheet';

interface Props {
  title: string;
  text: string;
  /** With its `.txt`. */
  fileName: string;
  /** Options, above the text. */
  children?: ReactNode;
}

/** Shows a text, and sends it as a message, as a file or to the clipboard. */
export function ShareSheet({ title, text, fileName, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useServices();

  const shareMessage = (): void => void sharing.shareMessage(text).catch(showFailure);
  const shareFile = (): void =>
    void sharing.shareFile({ name: fileName, mimeType: 'text/plain', text }).catch(showFailure);
  const copy = (): void =>
    void sharing.copy(text).then(() => showToast({ message: t('share.copied') }), showFailure);

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button icon="chatbubble-outline" label={t('share.asMessage')} onPress={shareMessage} />
          <Inline>
            <Button
              grow
              variant="secondary"
              icon="document-outline"
              label={t('share.asFile')}
              onPress={shareFile}
            />
            <Button grow variant="secondary" icon="copy-outline" label={t('share.copy')} onPress={copy} />
          </Inline>
        </>
      }
    >
      {children}
      <View tabIndex={0} style={styles.preview}>
        <Text selectable variant="prose">
          {text}
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((theme) => ({
  preview: { padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: theme.page },
}));
