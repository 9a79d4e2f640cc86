import { doc, setDoc } from 'firebase/firestore/lite';

import { firestoreOf, isAllowed, someone } from '@/tests/rules/project';
import { type SampleName, samplesOf } from '@/tests/rules/samples';

/** Whether a wearer may create a sample with `changes` made, at its own id or at `id`. */
export function canCreate(
  name: SampleName,
  changes: object,
  { id = '', wearer = someone() } = {},
): Promise<boolean> {
  const { collection, path, fields } = samplesOf(wearer)[name];
  const ref = doc(firestoreOf(wearer), id ? `${collection}/${id}` : path);
  return isAllowed(setDoc(ref, { ...fields, ...changes }));
}
