import { Button, Fill, OfflineHint, Row, type MenuAction } from '../common';

/** The first of `steps` is the main button, on the right. */
export function NextSteps({ steps }: { steps: MenuAction[] }) {
  const buttons = steps.map(({ label, requiresServer, onPress }, index) => (
    <Fill key={label}>
      <Button
        label={label}
        variant={index === 0 ? 'primary' : 'secondary'}
        isCompact={steps.length > 1}
        requiresServer={requiresServer}
        onPress={onPress}
      />
    </Fill>
  ));
  return (
    <>
      {steps.some(step => step.requiresServer) && <OfflineHint />}
      <Row>{buttons.reverse()}</Row>
    </>
  );
}
