import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import {
  Button,
  OfflineHint,
  ScreenFrame,
  ScreenHeader,
  StepHeading,
  type ButtonProps,
  type ScreenFrameProps,
} from '../common';

const STEPS = ['file', 'mapping', 'preview'] as const;

interface ImportStepFrameProps extends Pick<ScreenFrameProps, 'layout' | 'children'> {
  step: (typeof STEPS)[number];
  /** Leads to the next step. It is disabled offline. */
  button: ButtonProps;
  onBack: () => void;
}

export function ImportStepFrame({ step, button, onBack, ...frameProps }: ImportStepFrameProps) {
  const { t } = useTranslation();
  useAndroidBackButton(onBack);

  const toolbar = (
    <StepHeading
      title={t(`contactImport.steps.${step}`)}
      stepIndex={STEPS.indexOf(step)}
      stepCount={STEPS.length}
    />
  );
  const footer = (
    <>
      <OfflineHint />
      <Button {...button} requiresServer />
    </>
  );
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('contactImport.title')} onBack={onBack} />}
      toolbar={toolbar}
      footer={footer}
      {...frameProps}
    />
  );
}
