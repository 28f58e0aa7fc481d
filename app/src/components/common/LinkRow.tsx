import type { MenuAction } from './ActionMenu';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** A row with an icon that opens a screen or a sheet. */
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
