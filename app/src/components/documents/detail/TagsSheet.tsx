import { documentFields, tagSchema } from '@treuva/domain/contract/documents';
import type { Document } from '@treuva/domain/documents/document';
import { deduplicateTags } from '@treuva/domain/documents/tags';
import { matchesQuery } from '@treuva/domain/searchText';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import { useGetDocumentSummaryQuery, useUpdateDocumentMutation } from '../../../services/documents';
import { FilterChip, Row } from '../../common';
import { createSubmitAction, Field, FormSheet, TextField, useSchemaForm } from '../../form';

const MAX_SUGGESTED_TAGS = 10;

const tagsFormSchema = object({ tags: documentFields.tags, newTag: tagSchema });
type TagsFormValues = InferType<typeof tagsFormSchema>;

/** Includes the typed tag, so that saving without Enter does not lose it. */
function collectTags({ tags = [], newTag }: TagsFormValues): string[] {
  return deduplicateTags(newTag ? [...tags, newTag] : tags);
}

export function TagsSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(tagsFormSchema, { tags: document.tags, newTag: '' });
  const {
    field: { value: tags, onChange: setTags },
    fieldState,
  } = useController({ control: form.control, name: 'tags' });
  const newTag = useWatch({ control: form.control, name: 'newTag' });
  const [updateDocument] = useUpdateDocumentMutation();
  const suggestedTags = (useGetDocumentSummaryQuery().currentData?.tags ?? [])
    .filter(tag => !tags.includes(tag) && matchesQuery(tag, newTag))
    .slice(0, MAX_SUGGESTED_TAGS);

  function addTag(values: TagsFormValues) {
    setTags(collectTags(values));
    form.setValue('newTag', '');
  }

  async function saveTags(values: TagsFormValues) {
    await updateDocument({ id: document.id, tags: collectTags(values) }).unwrap();
    onClose();
  }

  return (
    <FormSheet
      title={t('documents.tags.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveTags}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="newTag"
        label={t('documents.tags.new')}
        autoFocus={tags.length + suggestedTags.length === 0}
        enterKeyHint="done"
        onSubmitEditing={() => void createSubmitAction(form, addTag)()}
      />
      {tags.length + suggestedTags.length > 0 && (
        <Field label={t('documents.tags.title')} error={fieldState.error}>
          <Row $gap={4} $wrap>
            {tags.map(tag => (
              <FilterChip
                key={tag}
                label={tag}
                icon={X}
                isSelected
                onPress={() => setTags(tags.filter(other => other !== tag))}
              />
            ))}
            {suggestedTags.map(tag => (
              <FilterChip
                key={tag}
                label={tag}
                icon={Plus}
                isSelected={false}
                onPress={() => addTag({ tags, newTag: tag })}
              />
            ))}
          </Row>
        </Field>
      )}
    </FormSheet>
  );
}
