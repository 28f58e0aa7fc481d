import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedDrafts } from '../../store/slices/drafts';
import { Divider, Section } from '../common';
import { QueuedDraftCard } from './QueuedDraftCard';

/** The current company's drafts that exist only on this phone. Renders nothing if there are none. */
export function QueuedDrafts() {
  const { t } = useTranslation();
  // A draft that is being edited is left out, so that typing does not render this list.
  const drafts = useAppSelector(
    state => selectQueuedDrafts(state).filter(draft => !draft.editedValues),
    shallowEqual,
  );
  if (drafts.length === 0) return null;
  return (
    <Section title={t('invoiceEditor.queue.title')}>
      {drafts.map(draft => (
        <QueuedDraftCard key={draft.localId} draft={draft} />
      ))}
      <Divider />
    </Section>
  );
}
