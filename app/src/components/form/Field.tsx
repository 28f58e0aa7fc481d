import { toFieldErrorCode } from '@treuva/domain/errors/fieldErrors';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../common';

interface FieldLabelProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  /** Like `hint`, but highlighted. It does not block saving. */
  warning?: string;
}

export interface ControlledFieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldProps extends FieldLabelProps {
  /** react-hook-form's error, whose message is a field error code. */
  error?: { message?: string };
}

function FieldMessage({ error, warning, hint }: FieldProps) {
  const { t } = useTranslation();
  if (error) {
    return (
      <Text variant="caption" color="danger" aria-live="polite">
        {t(`common.validation.${toFieldErrorCode(error.message ?? '')}`)}
      </Text>
    );
  }
  const message = warning ?? hint;
  return message ? (
    <Text variant="caption" color={warning ? 'attention' : 'secondary'}>
      {message}
    </Text>
  ) : null;
}

/** A control with its label above and its error or hint below. */
export function Field({ children, ...props }: FieldProps & { children: ReactNode }) {
  return (
    <Column $gap={4}>
      <Text variant="label" color="neutral">
        {props.label}
      </Text>
      {children}
      <FieldMessage {...props} />
    </Column>
  );
}
