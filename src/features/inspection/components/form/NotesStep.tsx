import {figure, limits} from '../../../../../domain';
import {Panel, Remark} from '../../../../shared/components';
import {useDraftPart} from '../../form/form.context';
import {bind} from '../../form/form.fields';
import {DraftInput} from './DraftInput';

export function NotesStep() {
  const length = useDraftPart(({draft}) => draft.notes.length);
  return (
    <Panel title="Notes" icon="document-text-outline">
      <DraftInput
        label="Certification notes"
        binding={bind.notes}
        multiline
        placeholder="Storage, markings on the bags, who was present…">
        <Remark
          text={`Optional. ${figure(length)} of ${figure(limits.notesLength)} characters.`}
        />
      </DraftInput>
    </Panel>
  );
}
