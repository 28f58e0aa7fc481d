import { formatPersonName } from '@treuva/domain/contacts/contactValues';
import { CONTACT_KINDS, type Contact } from '@treuva/domain/contract/contacts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../common';
import { Field } from '../form';
import type { ContactForm } from './contactForm';

/** Company or person. A name that was typed as the company's becomes the person's. */
export function ContactKindField({ form }: { form: ContactForm }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'kind' }).field;
  const label = t('contacts.fields.kind');

  function changeKind(kind: Contact['kind']) {
    const values = form.getValues();
    if (kind === 'person' && !formatPersonName(values)) {
      const words = values.name.trim().split(/\s+/);
      form.setValue('firstName', words.slice(0, -1).join(' '));
      form.setValue('lastName', words.at(-1) ?? '');
    }
    onChange(kind);
  }

  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={CONTACT_KINDS.map(kind => ({ value: kind, label: t(`contacts.kinds.${kind}`) }))}
        value={value}
        onChange={changeKind}
      />
    </Field>
  );
}
