import { useTranslation } from 'react-i18next';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import {
  Button,
  Column,
  OfflineHint,
  ProgressBar,
  Row,
  ScreenFrame,
  ScreenHeader,
  Text,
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
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressLabel = t('onboarding.progress', { step: stepNumber, stepCount: STEPS.length });

  const toolbar = (
    <Column>
      <ProgressBar fraction={stepNumber / STEPS.length} label={progressLabel} />
      <Row $justify="space-between">
        <Text role="heading" variant="heading">
          {t(`contactImport.steps.${step}`)}
        </Text>
        <Text variant="caption" color="secondary">
          {progressLabel}
        </Text>
      </Row>
    </Column>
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
