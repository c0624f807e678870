import type {Inspector, InspectorInput} from '../../domain';
import type {Backend} from '../core/backend';
import {Refusal} from '../core/refusal';

export function putInspector(
  {db}: Backend,
  id: string,
  input: InspectorInput,
): Promise<Inspector> {
  const ref = db.inspectors.doc(id);
  return db.transact(async tx => {
    const [before, sameEmail] = await Promise.all([
      tx.get(ref),
      tx.get(db.inspectors.where('email', '==', input.email)),
    ]);
    const other = sameEmail.docs.find(doc => doc.id !== id);
    if (other) {
      throw new Refusal(
        'conflict',
        `Inspector ${other.id} already has this e-mail address.`,
        'email',
      );
    }
    const inspector = {
      ...input,
      id,
      active: input.active ?? before.data()?.active ?? true,
    };
    tx.set(ref, inspector);
    return inspector;
  });
}
