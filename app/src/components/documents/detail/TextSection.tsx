import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Text } from '../../common';

const INITIAL_LINE_COUNT = 12;
/** Laying out the text of a hundred pages at once would freeze the screen. */
const LINE_COUNT_STEP = 300;

export function TextSection({ text }: { text: string }) {
  const { t } = useTranslation();
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  const lines = text.split('\n');
  return (
    <Section title={t('documents.text.title')}>
      <Card>
        {text === '' ? (
          <Text color="secondary">{t('documents.text.none')}</Text>
        ) : (
          <Text selectable>{lines.slice(0, lineCount).join('\n')}</Text>
        )}
        {lines.length > lineCount && (
          <Button
            label={t('documents.text.showMore')}
            variant="link"
            isCompact
            onPress={() => setLineCount(lineCount + LINE_COUNT_STEP)}
          />
        )}
      </Card>
    </Section>
  );
}
