import {limits} from '../../../../../domain';
import {useWorkspace} from '../../../../services/services.context';
import {ActionButton, Panel, Remark} from '../../../../shared/components';
import {useRouter} from '../../../../shared/navigation/routes';
import {useDraftPart, useForm} from '../../form/form.context';
import {PhotoGrid} from './PhotoGrid';

export function PhotosStep() {
  const {jobId} = useForm();
  const workspace = useWorkspace();
  const router = useRouter();
  const photos = useDraftPart(({draft}) => draft.photos);
  const readOnly = useDraftPart(view => view.readOnly);
  const isFull = photos.length >= limits.photos;
  return (
    <Panel
      title={`Photos: ${photos.length} of ${limits.photos}`}
      icon="camera-outline">
      {photos.length > 0 && (
        <PhotoGrid
          photos={photos}
          onDelete={
            readOnly
              ? undefined
              : photo => workspace.photos.remove(jobId, photo)
          }
        />
      )}
      <Remark
        text={
          isFull
            ? 'That is the most. Delete one to take another.'
            : 'Optional. Show the stacks, the bag markings, your sample and any damage.'
        }
      />
      {!readOnly && (
        <ActionButton
          label="Open camera"
          look="outline"
          icon="camera"
          disabled={isFull}
          onPress={() => router.navigate('Camera', {jobId})}
        />
      )}
    </Panel>
  );
}
