import { getRowOutcome } from '@treuva/domain/contactImport/summary';
import type { ImportFormat, ImportRow } from '@treuva/domain/contract/contactImport';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Column, Fill, Row, Text } from '../common';
import { formatRowNumber, listRowMessages } from './importTexts';

const CHIP_BY_OUTCOME = {
  created: { labelKey: 'contactImport.outcomes.created', tone: 'good' },
  merged: { labelKey: 'contactImport.outcomes.duplicate', tone: 'attention' },
  skipped: { labelKey: 'contactImport.outcomes.skipped', tone: 'neutral' },
  failed: { labelKey: 'contactImport.outcomes.failed', tone: 'danger' },
} as const;

export function ImportRowCard({ row, format }: { row: ImportRow; format: ImportFormat }) {
  const { t } = useTranslation();
  // With `merge`, duplicates have an outcome of their own, so they are flagged under either policy.
  const { labelKey, tone } = CHIP_BY_OUTCOME[getRowOutcome(row, 'merge')];
  const details = [formatRowNumber(row.row, format), row.email, row.addressLines.join(', ')];
  const messages = listRowMessages(row, format);
  return (
    <Card>
      <Column $gap={4}>
        <Row $align="flex-start">
          <Fill>
            <Text variant="strong" color={row.name ? 'default' : 'secondary'} numberOfLines={3}>
              {row.name || t('contactImport.row.unnamed')}
            </Text>
          </Fill>
          <Chip label={t(labelKey)} tone={tone} />
        </Row>
        <Text variant="caption" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {messages.length > 0 && (
          <Text variant="caption" color={tone === 'danger' ? 'danger' : 'attention'}>
            {messages.join('\n')}
          </Text>
        )}
      </Column>
    </Card>
  );
}
