import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../device/device';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePermission } from '../../hooks/usePermission';
import { useUpdateCompanyMutation } from '../../services/company';
import { useUploadFileMutation } from '../../services/files';
import { Button, Card, Fill, IconButton, IconTile, Row, Text, useConfirm } from '../common';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { FileThumbnail } from '../files/FileThumbnail';

const LOGO_SIZE = 72;

export function LogoCard({ logoFileId }: { logoFileId: string | null }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const canEdit = usePermission('settings.write');
  const sourceSheet = useDisclosure();
  const [uploadFile, upload] = useUploadFileMutation();
  const [updateCompany, update] = useUpdateCompanyMutation();
  const chooseLabel = logoFileId ? t('settings.logo.replace') : t('settings.logo.add');

  async function saveLogo(file: LocalFile) {
    const { data } = await uploadFile({ file });
    if (data) await updateCompany({ logoFileId: data.fileId });
  }

  async function confirmAndRemove() {
    const title = t('settings.logo.remove');
    const isConfirmed = await confirm({
      title,
      message: t('settings.logo.removeMessage'),
      confirmLabel: title,
      isDestructive: true,
    });
    if (isConfirmed) await updateCompany({ logoFileId: null });
  }

  return (
    <Card>
      <Row $gap={12}>
        {logoFileId ? (
          <FileThumbnail
            fileId={logoFileId}
            size={LOGO_SIZE}
            resizeMode="contain"
            fallbackIcon={ImageIcon}
          />
        ) : (
          <IconTile icon={ImageIcon} tone="neutral" size={LOGO_SIZE} />
        )}
        <Fill>
          <Text color="secondary">
            {logoFileId ? t('settings.logo.hint') : t('settings.logo.none')}
          </Text>
        </Fill>
      </Row>
      {canEdit && (
        <Row>
          <Fill>
            <Button
              label={chooseLabel}
              variant="secondary"
              isCompact
              isBusy={upload.isLoading || update.isLoading}
              requiresServer
              onPress={sourceSheet.open}
            />
          </Fill>
          {logoFileId ? (
            <IconButton
              icon={Trash}
              label={t('settings.logo.remove')}
              color="danger"
              requiresServer
              onPress={confirmAndRemove}
            />
          ) : null}
        </Row>
      )}
      {sourceSheet.isOpen && (
        <FileSourceSheet
          title={chooseLabel}
          filter="images"
          onPick={([file]) => void saveLogo(file)}
          onClose={sourceSheet.close}
        />
      )}
    </Card>
  );
}
