import { IconTile, ListRow, type MenuAction } from '../common';

export function LinkRow({ label, description, icon, ...rowProps }: MenuAction) {
  return (
    <ListRow
      {...rowProps}
      title={label}
      subtitle={description}
      leading={<IconTile icon={icon} />}
    />
  );
}
