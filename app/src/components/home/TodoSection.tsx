import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { useTranslation } from 'react-i18next';
import { Chip, IconTile, ListRow, RowGroup, Section, Text } from '../common';
import { useTodoItems } from './useTodoItems';

export function TodoChip() {
  const { t } = useTranslation();
  const items = useTodoItems();
  if (!items) return null;
  if (items.length === 0)
    return <Chip tone="good" icon={CircleCheck} label={t('home.todos.none')} />;
  return (
    <Chip tone="attention" icon={ListTodo} label={t('home.todos.count', { count: items.length })} />
  );
}

export function TodoSection() {
  const { t } = useTranslation();
  const items = useTodoItems();
  if (!items?.length) return null;
  return (
    <Section title={t('home.todos.title')}>
      <RowGroup>
        {items.map(({ icon, tone, actionLabel, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={
              <Text variant="label" color="brand">
                {actionLabel}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
