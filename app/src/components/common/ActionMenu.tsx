import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Action } from '../../hooks/usePendingAction';
import { DividedRows } from './Card';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  onPress: Action;
  isDestructive?: boolean;
  requiresServer?: boolean;
}

function ActionRow({ label, description, icon, isDestructive, ...rowProps }: MenuAction) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      subtitle={description}
      titleColor={isDestructive ? 'danger' : 'default'}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'brand'} />}
      trailing={null}
    />
  );
}

export function ActionRows({ actions }: { actions: MenuAction[] }) {
  return (
    <View>
      <DividedRows>
        {actions.map(action => (
          <ActionRow key={action.label} {...action} />
        ))}
      </DividedRows>
    </View>
  );
}

interface ActionMenuProps {
  /** False entries are skipped, so `canDelete && { … }` works. */
  actions: (MenuAction | false)[];
  label?: string;
  icon?: LucideIcon;
}

/** A header button that offers `actions` in a sheet. It is hidden when there are none. */
export function ActionMenu({ actions, label, icon = Ellipsis }: ActionMenuProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [isPending, setIsPending] = useState(false);
  const title = label ?? t('common.moreActions');

  async function runAction(action: MenuAction) {
    sheet.close();
    setIsPending(true);
    await Promise.resolve(action.onPress()).finally(() => setIsPending(false));
  }

  const rows = actions
    .filter(action => action !== false)
    .map(action => ({ ...action, onPress: () => runAction(action) }));
  if (rows.length === 0) return null;
  return (
    <>
      <IconButton icon={icon} label={title} isBusy={isPending} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <ActionRows actions={rows} />
        </Sheet>
      )}
    </>
  );
}
