import type { ImportFormat, ImportSummary } from '@treuva/domain/contract/contactImport';
import { useState } from 'react';
import { FileStep, type PreviewedFile } from '../../components/contactImport/FileStep';
import { MappingStep } from '../../components/contactImport/MappingStep';
import { PreviewStep } from '../../components/contactImport/PreviewStep';
import { SummaryStep } from '../../components/contactImport/SummaryStep';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../navigation/routes';

type ImportState =
  | { step: 'file' }
  | ({ step: 'mapping' | 'preview' } & PreviewedFile)
  | { step: 'summary'; summary: ImportSummary; format: ImportFormat };

export function ContactImportScreen() {
  const navigation = useAppNavigation();
  const [state, setState] = useState<ImportState>({ step: 'file' });
  useDiscardGuard(state.step === 'mapping' || state.step === 'preview');
  const leaveScreen = () => navigation.goBack();

  function openFile(previewedFile: PreviewedFile) {
    // A vCard's fields are standardized, so there is no mapping to check.
    const step = previewedFile.preview.format === 'vcard' ? 'preview' : 'mapping';
    setState({ step, ...previewedFile });
  }

  switch (state.step) {
    case 'file':
      return <FileStep onContinue={openFile} onBack={leaveScreen} />;
    case 'mapping':
      return (
        <MappingStep
          {...state}
          onContinue={preview => setState({ ...state, step: 'preview', preview })}
          onBack={() => setState({ step: 'file' })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          {...state}
          onImported={summary =>
            setState({ step: 'summary', summary, format: state.preview.format })
          }
          onBack={() => setState({ ...state, step: 'mapping' })}
        />
      );
    case 'summary':
      return <SummaryStep {...state} onDone={leaveScreen} />;
  }
}
