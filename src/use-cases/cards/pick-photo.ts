import { RELOCK_AFTER_MS } from '../../domain/parental-gate';
import type { PhotoFile } from '../../domain/photo';
import type { Problem } from '../../domain/problem';
import type { AppContext } from '../app-context';
import { deleteDraftFile } from '../delete-draft-file';
import { diagnoseFailure } from '../storage-task';

/** Both fields are null when the parent cancels. */
export interface PickResult {
  photo: PhotoFile | null;
  problem: Problem | null;
}

export async function pickPhoto(context: AppContext): Promise<PickResult> {
  const openedAt = Date.now();
  try {
    const photo = await context.services.photoPicker.pickPhoto();
    // The gate cannot cover the system picker, so a child may have found it still open.
    if (photo && Date.now() - openedAt >= RELOCK_AFTER_MS) {
      deleteDraftFile(context, photo);
      return { photo: null, problem: 'photoPickExpired' };
    }
    return { photo, problem: null };
  } catch (error) {
    return { photo: null, problem: await diagnoseFailure(context, error, 'photoUnreadable') };
  }
}
