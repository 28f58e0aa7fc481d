import type { ImportFormat, ImportSummary } from '@treuva/domain/contract/contactImport';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListRow, RowGroup, ScreenFrame, ScreenHeader, Text } from '../common';
import { ImportRowList } from './ImportRowList';

interface SummaryStepProps {
  summary: ImportSummary;
  format: ImportFormat;
  onDone: () => void;
}

const COUNT_ROWS = [
  { name: 'imported', icon: CircleCheck, tone: 'good' },
  { name: 'skipped', icon: SkipForward, tone: 'attention' },
  { name: 'failed', icon: CircleAlert, tone: 'danger' },
] as const;

export function SummaryStep({ summary, format, onDone }: SummaryStepProps) {
  const { t } = useTranslation();
  const mergedText =
    summary.merged > 0 ? t('contactImport.summary.merged', { mergedCount: summary.merged }) : null;
  const counts = (
    <RowGroup>
      {COUNT_ROWS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          title={t(`contactImport.summary.${name}`)}
          subtitle={name === 'imported' ? mergedText : null}
          leading={<IconTile icon={icon} tone={summary[name] > 0 ? tone : 'neutral'} />}
          trailing={<Text variant="title">{summary[name]}</Text>}
        />
      ))}
    </RowGroup>
  );
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('contactImport.summary.title')} />}
      footer={<Button label={t('common.done')} onPress={onDone} />}
      layout="list"
    >
      <ImportRowList
        rows={[...summary.problems, ...summary.warnings]}
        format={format}
        header={counts}
      />
    </ScreenFrame>
  );
}
