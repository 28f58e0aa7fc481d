import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import type { UploadTarget } from '../../store/slices/documentUploads';
import { Button, IconButton } from '../common';
import { useUploadSheet } from './useUploadSheet';

interface UploadButtonProps {
  target?: UploadTarget;
  variant?: 'primary' | 'secondary' | 'icon';
}

/** Hidden for a role that cannot upload. */
export function UploadButton({ target, variant = 'primary' }: UploadButtonProps) {
  const { t } = useTranslation();
  const canUpload = usePermission('documents.write');
  const openUploadSheet = useUploadSheet(target);
  if (!canUpload) return null;

  const props = {
    icon: CloudUpload,
    label: t('documents.upload.action'),
    requiresServer: true,
    onPress: openUploadSheet,
  };
  return variant === 'icon' ? <IconButton {...props} /> : <Button {...props} variant={variant} />;
}
