import { MAX_ITEM_VARIANTS } from '@treuva/domain/contract/items';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, RowGroup, Section } from '../common';
import type { ItemFormControl } from './useItemForm';
import { VariantRow } from './VariantRow';
import { VariantSheet, type Variant } from './VariantSheet';

export function VariantsField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation();
  const { value: variants, onChange } = useController({ control, name: 'variants' }).field;
  // An index past the last variant adds one.
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceVariant(index: number, replacements: Variant[]) {
    onChange([...variants.slice(0, index), ...replacements, ...variants.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  return (
    <Section title={t('items.variants.title')}>
      <RowGroup>
        {variants.map((variant, index) => (
          <VariantRow
            key={index}
            variant={variant}
            trailing={
              <Row $gap={0}>
                <IconButton
                  icon={Pencil}
                  label={t('common.editNamed', { name: variant.name })}
                  onPress={() => setEditedIndex(index)}
                />
                <IconButton
                  icon={X}
                  label={t('common.removeNamed', { name: variant.name })}
                  color="secondary"
                  onPress={() => replaceVariant(index, [])}
                />
              </Row>
            }
          />
        ))}
        {variants.length < MAX_ITEM_VARIANTS && (
          <Button
            label={t('items.variants.add')}
            icon={Plus}
            variant="link"
            onPress={() => setEditedIndex(variants.length)}
          />
        )}
      </RowGroup>
      {editedIndex !== undefined && (
        <VariantSheet
          variant={variants[editedIndex]}
          onSave={variant => replaceVariant(editedIndex, [variant])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
