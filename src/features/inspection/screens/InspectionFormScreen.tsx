import {
  Ground,
  LossPrompt,
  Masthead,
  Notice,
  Scroller,
} from '../../../shared/components';
import {
  commodityWords,
  dotted,
  revisionWords,
} from '../../../shared/utils/words.utils';
import {FormFoot} from '../components/form/FormFoot';
import {NotesStep} from '../components/form/NotesStep';
import {StepBar} from '../components/form/StepBar';
import {WithDraft} from '../components/form/WithDraft';
import {PhotosStep} from '../components/photos/PhotosStep';
import {QualityStep} from '../components/quality/QualityStep';
import {QuantityStep} from '../components/quantity/QuantityStep';
import {useInspectionForm} from '../hooks/useInspectionForm';

function InspectionForm() {
  const {
    job,
    step,
    lock,
    deleting,
    problem,
    setDeleting,
    deleteDraft,
    review,
    leave,
  } = useInspectionForm();
  return (
    <Ground>
      <Masthead
        title={
          job.nextRevision > 0 && !lock
            ? revisionWords(job.nextRevision)
            : 'Inspection'
        }
        subtitle={dotted(commodityWords(job.commodity), job.lotRef)}
        onBack={leave}
        action={{
          label: 'Delete draft',
          icon: 'trash-outline',
          onPress: () => setDeleting(true),
        }}
      />
      <StepBar />
      <Scroller key={step}>
        {lock && (
          <Notice
            tone="waiting"
            icon="lock-closed"
            title="Read-only draft"
            message={lock}
          />
        )}
        {step === 'quantity' && <QuantityStep />}
        {step === 'quality' && <QualityStep />}
        {step === 'notes' && <NotesStep />}
        {step === 'photos' && <PhotosStep />}
      </Scroller>
      <FormFoot onReview={review} />
      {deleting && (
        <LossPrompt
          title="Delete this draft?"
          message={`Its figures, notes and photos are deleted.${lock ? '' : ' You can start the inspection again.'}`}
          confirmLabel="Delete"
          problem={problem}
          onConfirm={deleteDraft}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Ground>
  );
}

export function InspectionFormScreen() {
  return (
    <WithDraft>
      <InspectionForm />
    </WithDraft>
  );
}
