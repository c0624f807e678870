import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {gradesOf, type Standard} from '../../../../../domain';
import {
  Choices,
  Notice,
  Panel,
  Remark,
  useReveal,
} from '../../../../shared/components';
import {space} from '../../../../theme';
import {
  useArrival,
  useDraftPart,
  useFault,
  useFlagged,
  useForm,
} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {suggestionNotice} from '../../words/grade.words';
import {DraftInput} from '../form/DraftInput';

const grade = bind.quality('grade');

function Suggestion() {
  const job = useDraftPart(view => view.job);
  const {readings, assessment} = useDraftPart(({reading}) => reading.quality);
  const notice = suggestionNotice(job, readings, assessment);
  return notice ? (
    <Notice {...notice} />
  ) : (
    <Remark text="Enter readings, and Lotseal suggests a grade." />
  );
}

function GradeChoice({table}: {table: Standard}) {
  const form = useForm();
  const whole = useRef<View>(null);
  const reveal = useReveal();
  const fault = useFault(grade.field);
  useArrival(grade.field, () => reveal(whole.current));
  return (
    <View ref={whole} collapsable={false} style={styles.choice}>
      <Choices
        label="Your grade"
        required
        options={gradesOf(table)}
        chosen={useDraftPart(({draft}) => grade.read(draft))}
        disabled={useDraftPart(view => view.readOnly)}
        onPress={chosen => grade.write(form, chosen)}
      />
      <Remark tone="failure" text={useFlagged() ? fault : null} />
    </View>
  );
}

export function GradePanel() {
  const {
    standardTable: table,
    standard,
    requestedGrade,
  } = useDraftPart(view => view.job);
  const needsReason = useDraftPart(
    ({reading}) => reading.quality.assessment.gradeAboveSuggestion,
  );
  return (
    <Panel title="Grade" icon="ribbon-outline">
      <Remark
        text={`${table?.name ?? standard}. Requested: ${requestedGrade}.`}
      />
      {table ? (
        <>
          <Suggestion />
          <GradeChoice table={table} />
        </>
      ) : (
        <DraftInput label="Your grade" binding={grade} required />
      )}
      {needsReason && (
        <DraftInput
          label="Reason for the better grade"
          binding={bind.quality('gradeReason')}
          required>
          <Remark
            tone="waiting"
            text="This is better than the readings support. The platform will see it flagged."
          />
        </DraftInput>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  choice: {gap: space.sm},
});
