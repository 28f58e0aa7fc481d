import type { LucideIcon } from 'lucide-react-native';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../hooks/usePendingAction';
import { Fill, IconButton, IconTile, ListRow, Row } from '../../common';

interface LinkedRecordRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  onPress: Action;
}

/** A linked record. It has a button to remove the link if `onUnlink` is given. */
export function LinkedRecordRow({
  icon,
  onUnlink,
  ...rowProps
}: LinkedRecordRowProps & { onUnlink?: Action }) {
  const { t } = useTranslation();
  return (
    <Row $gap={0}>
      <Fill>
        <ListRow
          {...rowProps}
          leading={<IconTile icon={icon} />}
          trailing={onUnlink ? null : undefined}
        />
      </Fill>
      {onUnlink && (
        <IconButton
          icon={Unlink}
          color="secondary"
          label={t('documents.links.remove', { name: rowProps.title })}
          requiresServer
          onPress={onUnlink}
        />
      )}
    </Row>
  );
}

export function AddLinkRow({ icon, ...rowProps }: LinkedRecordRowProps) {
  return (
    <ListRow
      {...rowProps}
      titleColor="brand"
      leading={<IconTile icon={icon} tone="neutral" />}
      trailing={null}
      requiresServer
    />
  );
}
