import { useTranslation } from 'react-i18next';
import { useGetTodosQuery } from '../../services/dashboard';
import { IconTile, ListRow, RowGroup, Section, Text } from '../common';
import { useTodoItems, type TodoItem } from './useTodoItems';

export function TodoRow({ icon, tone, actionLabel, ...rowProps }: TodoItem) {
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <Text variant="label" color="brand">
          {actionLabel}
        </Text>
      }
    />
  );
}

export function TodoSection() {
  const { t } = useTranslation();
  const items = useTodoItems(useGetTodosQuery().data);
  if (!items?.length) return null;
  return (
    <Section title={t('home.todos.title')}>
      <RowGroup>
        {items.map(item => (
          <TodoRow key={item.title} {...item} />
        ))}
      </RowGroup>
    </Section>
  );
}
