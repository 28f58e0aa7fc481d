import type {
  ColumnMapping,
  ImportField,
  ImportPreview,
} from '@treuva/domain/contract/contactImport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewContactImportMutation } from '../../services/contactImport';
import { Notice, RowGroup, Text } from '../common';
import { ColumnRow } from './ColumnRow';
import type { PreviewedFile } from './FileStep';
import { ImportStepFrame } from './ImportStepFrame';
import { getFieldLabel } from './importTexts';

interface MappingStepProps extends PreviewedFile {
  /** Receives the preview for the chosen mapping. */
  onContinue: (preview: ImportPreview) => void;
  onBack: () => void;
}

const NAME_FIELDS: ColumnMapping = ['name', 'company', 'firstName', 'lastName'];

export function MappingStep({ file, preview, onContinue, onBack }: MappingStepProps) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(preview.mapping);
  const [previewImport] = usePreviewContactImportMutation();
  const filledColumns = preview.columns
    .map((column, index) => ({ ...column, index, field: mapping[index] ?? null }))
    .filter(({ example }) => example);
  const hasNameColumn = filledColumns.some(({ field }) => NAME_FIELDS.includes(field));

  function getTitle(heading: string, index: number): string {
    if (preview.format === 'vcard') return getFieldLabel(heading as ImportField);
    return heading || t('contactImport.mapping.unnamedColumn', { number: index + 1 });
  }

  function mapColumn(columnIndex: number, newField: ImportField | null) {
    setMapping(mapping.map((field, index) => (index === columnIndex ? newField : field)));
  }

  async function confirmMapping() {
    if (mapping === preview.mapping) return onContinue(preview);
    const { data } = await previewImport({ file, input: { mapping } });
    if (data) onContinue(data);
  }

  return (
    <ImportStepFrame
      step="mapping"
      button={{ label: t('common.continue'), disabled: !hasNameColumn, onPress: confirmMapping }}
      onBack={onBack}
    >
      <Text color="secondary">{t('contactImport.mapping.hint', { fileName: file.name })}</Text>
      {!hasNameColumn && (
        <Notice tone="attention" message={t('contactImport.mapping.nameMissing')} />
      )}
      <RowGroup>
        {filledColumns.map(({ heading, example, field, index }) => (
          <ColumnRow
            key={index}
            title={getTitle(heading, index)}
            example={example}
            field={field}
            onChange={newField => mapColumn(index, newField)}
          />
        ))}
      </RowGroup>
    </ImportStepFrame>
  );
}
