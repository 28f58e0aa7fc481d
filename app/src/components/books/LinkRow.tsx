import { IconTile, ListRow, type MenuAction } from '../common';

export function LinkRow({ label, description, icon, disabled, onPress }: MenuAction) {
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={<IconTile icon={icon} />}
      disabled={disabled}
      onPress={onPress}
    />
  );
}
