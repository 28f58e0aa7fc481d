import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGetTodosQuery } from '../../services/dashboard';
import { Chip, DividedRows, Sheet, Touchable } from '../common';
import { TodoRow } from './TodoSection';
import { useTodoItems, type TodoItem } from './useTodoItems';

/** Sums up the to-do card at the top of Home, and opens its rows without scrolling. */
export function TodoChip() {
  const { t } = useTranslation();
  const { minTouchSize } = useTheme();
  const sheet = useDisclosure();
  const items = useTodoItems(useGetTodosQuery().data);
  if (!items) return null;
  if (items.length === 0)
    return <Chip tone="good" icon={CircleCheck} label={t('home.todos.none')} />;

  function openItem(item: TodoItem) {
    sheet.close();
    item.onPress();
  }

  return (
    <>
      <Touchable style={{ minHeight: minTouchSize, justifyContent: 'center' }} onPress={sheet.open}>
        <Chip
          tone="attention"
          icon={ListTodo}
          label={t('home.todos.count', { count: items.length })}
        />
      </Touchable>
      {sheet.isOpen && (
        <Sheet title={t('home.todos.title')} onClose={sheet.close}>
          <View>
            <DividedRows>
              {items.map(item => (
                <TodoRow key={item.title} {...item} onPress={() => openItem(item)} />
              ))}
            </DividedRows>
          </View>
        </Sheet>
      )}
    </>
  );
}
