import {
  conditionKinds,
  type Condition,
  type ConditionKind,
} from '../../../../../domain';
import {Choices, Notice, Panel, Remark} from '../../../../shared/components';
import {useDraftPart, useForm} from '../../form/form.context';
import {conditionNames, liveInsectsAlarm} from '../../words/grade.words';
import {PhotoPicker} from '../photos/PhotoPicker';

export function ConditionPanel() {
  const form = useForm();
  const conditions = useDraftPart(({draft}) => draft.quality.conditions);
  const photos = useDraftPart(({draft}) => draft.photos);
  const readOnly = useDraftPart(view => view.readOnly);
  const kinds = conditions.map(({kind}) => kind);
  const set = (changed: Condition[]) =>
    form.editQuality(() => ({conditions: changed}));
  const toggle = (kind: ConditionKind) =>
    set(
      kinds.includes(kind)
        ? conditions.filter(each => each.kind !== kind)
        : [...conditions, {kind, photoId: null}],
    );

  return (
    <Panel title="Condition" icon="eye-outline">
      <Choices
        label="Anything that you found"
        options={conditionKinds}
        nameOf={kind => conditionNames[kind]}
        chosen={kinds}
        disabled={readOnly}
        onPress={toggle}
      />
      {kinds.includes('liveInsects') && <Notice {...liveInsectsAlarm} />}
      {photos.length === 0
        ? conditions.length > 0 && (
            <Remark
              icon="camera-outline"
              text="Take photos in the Photos step, and you can point to them here."
            />
          )
        : conditions.map(({kind, photoId}) => (
            <PhotoPicker
              key={kind}
              label={`Photo of ${conditionNames[kind].toLowerCase()}`}
              photos={photos}
              chosenId={photoId}
              disabled={readOnly}
              onChoose={id =>
                set(
                  conditions.map(each =>
                    each.kind === kind ? {kind, photoId: id} : each,
                  ),
                )
              }
            />
          ))}
    </Panel>
  );
}
